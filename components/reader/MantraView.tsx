import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import type { TextLine } from '@/lib/library';
import { VerseRow } from './VerseRow';

const BEADS = 108;

interface MantraViewProps {
  line: TextLine;
  language: string;
  count: number;
  /** Below the ring. */
  children: ReactNode;
}

/** The mantra, and a ring that shows the way round a mala. */
export function MantraView({ line, language, count, children }: MantraViewProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useLayout();
  const malas = Math.floor(count / BEADS);
  // A finished mala stays full until the next bead.
  const bead = count === 0 ? 0 : ((count - 1) % BEADS) + 1;
  return (
    <Page reading>
      <VerseRow line={line} index={0} language={language} lit paath={false} />
      <View testID="mala" className="items-center gap-3 py-2">
        <ProgressRing share={bead / BEADS} size={height < 700 ? 150 : 220}>
          <Text variant="hero" scale={1.4} allowFontScaling={false}>
            {bead}
          </Text>
          <Text variant="secondary" tone="quiet" maxFontSizeMultiplier={1.3}>
            {t('reader.ofMala', { beads: BEADS })}
          </Text>
        </ProgressRing>
        <View>
          {malas > 0 && <Pill tone="good" icon="checkmark" label={t('reader.malas', { count: malas })} />}
        </View>
      </View>
      {children}
    </Page>
  );
}
