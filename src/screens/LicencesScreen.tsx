import {useDeferredValue} from 'react';
import licences from '../assets/licences.json';
import {Card} from '../components/common/Card';
import {Lead} from '../components/common/Lead';
import {Page} from '../components/common/Page';
import {PageBanner} from '../components/common/PageBanner';
import {BackLink} from '../components/settings/BackLink';
import {LicenceRow} from '../components/settings/LicenceRow';

const CARDS = [
  {icon: 'camera-iris', title: 'This app', works: licences.app},
  {icon: 'format-font', title: 'Fonts', works: licences.fonts},
  {
    icon: 'package-variant-closed',
    title: 'Libraries',
    works: licences.libraries,
  },
  {icon: 'chip', title: 'Native code', works: licences.native},
] as const;

const SHORT_CARDS = 2;

export function LicencesScreen() {
  // The page opens with the short cards; the long ones follow below the fold.
  const shown = useDeferredValue<number>(CARDS.length, SHORT_CARDS);
  return (
    <Page header={<BackLink />}>
      <PageBanner title="Licences" styleId="mosaic" focus={62} />
      <Lead>
        Glitch Camera is free and open source. Tap a name to read its licence.
      </Lead>
      {CARDS.slice(0, shown).map(({icon, title, works}) => (
        <Card key={title} icon={icon} title={title}>
          {works.map((work, index) => (
            <LicenceRow key={index} {...work} />
          ))}
        </Card>
      ))}
    </Page>
  );
}
