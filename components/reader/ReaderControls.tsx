import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Reading } from './use-pass';

interface ReaderControlsProps {
  reading: Reading;
  onForward: () => void;
}

/** Forward under the thumb, with the smaller ways back beside it. */
export function ReaderControls({
  reading: { pass, course, atEnd, chapter, back, startOver },
  onForward,
}: ReaderControlsProps): ReactElement {
  const { t } = useTranslation();
  const lastChapter = pass.chapter === course.chapters.at(-1);
  const label = t(!atEnd ? 'reader.forward' : lastChapter ? 'reader.startAgain' : 'reader.nextChapter');
  return (
    <View className="flex-row gap-2">
      {course.lineCount > 1 && (
        <IconButton
          framed
          icon="chevron-up"
          label={t('reader.stepBack')}
          disabled={pass.line === 0}
          onPress={back}
          className="w-14"
        />
      )}
      {/* It leaves on the first move, so Step back comes before it and keeps its place under the thumb. */}
      {startOver && (
        <IconButton framed icon="refresh-outline" label={t('reader.toTop')} onPress={startOver} />
      )}
      <Touchable
        testID="forward"
        disabled={!chapter}
        onPress={onForward}
        className="min-h-14 flex-1 flex-row items-center justify-center gap-2 rounded-lg bg-action px-2 web:will-change-[opacity]"
      >
        <Text
          variant="title"
          scale={0.9}
          tone="on-action"
          maxFontSizeMultiplier={1.25}
          className="shrink text-center"
        >
          {label}
        </Text>
        {!atEnd && <Icon name={course.lineCount > 1 ? 'chevron-down' : 'add'} tone="on-action" />}
      </Touchable>
    </View>
  );
}
