import DropletOff from 'lucide-react-native/icons/droplet-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { Text } from '../components/Text';

const ADVICE = {
  before: [
    { name: 'paper', icon: StickyNote },
    { name: 'dryIron', icon: DropletOff },
    { name: 'testCorner', icon: ScanEye },
  ],
  after: [
    { name: 'weight', icon: Weight },
    { name: 'peel', icon: Hourglass },
    { name: 'secondSide', icon: RefreshCw },
  ],
} as const;

export function IronAdvice({ stage }: { stage: keyof typeof ADVICE }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`iron.${stage}`)}>
      <RowGroup>
        {ADVICE[stage].map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<Icon icon={icon} />}
            title={<Text variant="bodyStrong">{t(`iron.advice.${name}.title`)}</Text>}
            subtitle={t(`iron.advice.${name}.text`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
