import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Rows } from '@/components/ui/Rows';
import type { NearbyTemple } from '@/lib/places';
import { useLocalizer } from '@/lib/state/wording';
import { PinBadge } from './PinBadge';
import { useTempleWording } from './wording';

const PAGE = 15;

interface TempleListProps {
  title: string;
  temples: NearbyTemple[];
  /** How many of the first rows have a numbered pin on the locator. */
  numbered: number;
  onSelect: (temple: NearbyTemple) => void;
}

export function TempleList({ title, temples, numbered, onSelect }: TempleListProps): ReactElement {
  const { t } = useTranslation();
  const { own } = useLocalizer();
  const { cramped } = useLayout();
  const { summary } = useTempleWording();
  const [shown, setShown] = useState(PAGE);
  return (
    <Card flush title={title} testID="temple-list">
      <Rows>
        {temples.slice(0, shown).map((temple, at) => (
          <LinkRow
            key={temple.id}
            title={own(temple.name)}
            summary={summary(temple)}
            accessory={at < numbered && !cramped && <PinBadge number={at + 1} />}
            onPress={() => onSelect(temple)}
          >
            {at < numbered && cramped && <PinBadge number={at + 1} />}
          </LinkRow>
        ))}
        {shown < temples.length && (
          <Button kind="plain" label={t('temples.showMore')} onPress={() => setShown(shown + 2 * PAGE)} />
        )}
      </Rows>
    </Card>
  );
}
