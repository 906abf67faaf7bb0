import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { Rows } from '@/components/ui/Rows';
import { StackScreen } from '@/components/ui/StackScreen';
import type { CatalogueEntry } from '@/lib/library';
import { saveReadingPosition, useReadingPositions } from '@/lib/state/reading-positions';
import { useLocalizer } from '@/lib/state/wording';
import { openReader } from './open-text';
import { ResumeRow } from './ResumeRow';
import { TextCredit } from './TextCredit';
import { WithText } from './WithText';

function Resume({ entry }: { entry: CatalogueEntry }): ReactElement | null {
  const { t } = useTranslation();
  const position = useReadingPositions(useIsFocused()).find(({ textId }) => textId === entry.id) ?? null;
  return (
    position && (
      <Card flush>
        <ResumeRow
          title={t('library.continueReading')}
          entry={entry}
          position={position}
          onPress={() => openReader(entry.id)}
        />
      </Card>
    )
  );
}

function Chapters({ entry }: { entry: CatalogueEntry }): ReactElement {
  const { t } = useTranslation();
  const { own } = useLocalizer();
  // The Reader always opens at the saved place, so choosing a chapter is a move like any other.
  const open = (chapter: number): void =>
    void saveReadingPosition(entry.id, chapter, 0).then(() => openReader(entry.id));
  return (
    <StackScreen title={own(entry.title)}>
      <Page reading>
        <Resume entry={entry} />
        <Card flush title={t('library.chapterList')}>
          <Rows>
            {entry.chapters.map(({ number, title, lineCount }) => (
              <LinkRow
                key={number}
                testID={`chapter-${number}`}
                title={t('library.numberedChapter', { number, title: own(title) })}
                summary={t('library.verses', { count: lineCount })}
                onPress={() => open(number)}
              />
            ))}
          </Rows>
        </Card>
        <TextCredit entry={entry} />
      </Page>
    </StackScreen>
  );
}

export function PaathScreen({ id }: { id: string }): ReactElement {
  return <WithText id={id}>{(entry) => <Chapters entry={entry} />}</WithText>;
}
