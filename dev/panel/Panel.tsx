import {useWindowDimensions} from 'react-native';
import {clap, pressVolumeKey, shake} from '../world/acts';
import {Choice} from './Choice';
import {ButtonKey} from './Key';
import {Section} from './Section';
import {SourceSection} from './SourceSection';
import {Toggle} from './Toggle';

const NARROWEST_WINDOW = 900;

/** While this shows nothing, app.css gives the app the whole window. */
export function Panel() {
  const {width, height} = useWindowDimensions();
  if (width < Math.max(NARROWEST_WINDOW, height)) {
    return null;
  }
  return (
    <>
      <header>
        <h1>A pretend phone</h1>
        <p>Glitch Camera is a phone app. Here, you play the room.</p>
      </header>
      <Section icon="waveform" title="The room" open>
        <div className="row">
          <ButtonKey label="Clap" icon="hand-clap" onClick={clap} />
          <ButtonKey label="Shake" icon="vibrate" onClick={shake} />
          <Toggle
            label="Lights off"
            icon="lightbulb-off-outline"
            condition="lights"
            value="off"
          />
          <Toggle label="Calm" icon="pause" condition="room" value="calm" />
        </div>
      </Section>
      <SourceSection />
      <Section icon="cellphone" title="The phone" open>
        <Choice
          label="Held"
          condition="hold"
          options={{
            upright: 'Upright',
            left: 'Left',
            right: 'Right',
            upsideDown: 'Inverted',
          }}
        />
        <Choice
          label="Sensor size"
          condition="sensorSize"
          options={{
            '2MP': '2 MP',
            '12MP': '12 MP',
            '24MP': '24 MP',
            '50MP': '50 MP',
          }}
        />
        <div className="row">
          <ButtonKey
            label="Volume key"
            icon="volume-minus"
            title="It shoots once that is turned on in the app's Settings"
            onClick={pressVolumeKey}
          />
          <Toggle
            label="App in background"
            icon="arrange-send-backward"
            condition="app"
            value="background"
          />
        </div>
      </Section>
      <Section icon="alert-outline" title="Faults">
        <div className="row" role="group" aria-label="Refuse">
          <span className="name">Refuse</span>
          <Toggle label="Camera" condition="cameraAccess" value="refused" />
          <Toggle
            label="Microphone"
            condition="microphoneAccess"
            value="refused"
          />
          <Toggle label="Gallery" condition="galleryAccess" value="refused" />
        </div>
        <div className="row">
          <Toggle label="Camera lost" condition="camera" value="lost" />
          <Toggle
            label="Camera never answers"
            condition="camera"
            value="hanging"
          />
        </div>
        <div className="row">
          <Toggle
            label="Camera interrupted"
            condition="camera"
            value="interrupted"
          />
          <Toggle label="Stills only" condition="camera" value="stillsOnly" />
          <Toggle
            label="No sensors"
            condition="motionSensors"
            value="missing"
          />
        </div>
        <div className="row">
          <Toggle label="Disk full" condition="disk" value="full" />
          <Toggle label="Share cancelled" condition="share" value="cancelled" />
        </div>
      </Section>
    </>
  );
}
