import {useState} from 'react';
import {useStore} from 'zustand';
import {requestWebcam} from '../device/permissions';
import {conditions, setConditions, type Conditions} from '../world/conditions';
import {loadOwnFile, ownFiles} from '../world/ownFiles';
import {ButtonKey, InputKey} from './Key';
import {Section} from './Section';

async function chooseSource(source: Conditions['source']): Promise<void> {
  const answer = source === 'webcam' ? await requestWebcam() : 'granted';
  if (answer !== 'granted') {
    throw new Error(
      answer === 'unavailable'
        ? 'This computer has no webcam.'
        : 'The browser refused the webcam. Allow it in the address bar.',
    );
  }
  setConditions({source});
  ownFiles.setState({picture: null});
}

export function SourceSection() {
  const source = useStore(conditions, now => now.source);
  const files = useStore(ownFiles);
  const [problem, setProblem] = useState('');
  const report = (work: Promise<unknown>) =>
    work.then(
      () => setProblem(''),
      (error: Error) => setProblem(error.message),
    );
  const radioFor = (value: Conditions['source']) => ({
    type: 'radio',
    name: 'source',
    checked: source === value && !files.picture,
    onChange: () => report(chooseSource(value)),
  });

  return (
    <Section icon="camera-outline" title="In front of the lens" open>
      <div className="row">
        <InputKey
          label="Sample scene"
          icon="airballoon-outline"
          {...radioFor('scene')}
        />
        <InputKey
          label="Webcam and microphone"
          icon="webcam"
          {...radioFor('webcam')}
        />
      </div>
      <div className="row">
        <InputKey
          label="Your own photo, video or sound file"
          icon="folder-open-outline"
          type="file"
          accept="image/*,video/*,audio/*"
          multiple
          onChange={({target}) => {
            report(Promise.all([...target.files!].map(loadOwnFile)));
            // Lets the same file be chosen again.
            target.value = '';
          }}
        />
      </div>
      {Object.entries(files).map(
        ([slot, own]) =>
          own && (
            <div key={slot} className="row">
              <ButtonKey
                className="key chosen"
                label={own.file.name}
                aria-label={`Remove ${own.file.name}`}
                icon="close"
                onClick={() => ownFiles.setState({[slot]: null})}
              />
            </div>
          ),
      )}
      {problem && <p role="alert">{problem}</p>}
    </Section>
  );
}
