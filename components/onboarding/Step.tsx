import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/icons/mark.png';
import { hero } from '@/assets/palette';
import { HeroBackdrop } from '@/components/ui/Backdrops';
import { Footer } from '@/components/ui/Footer';
import { useLayout } from '@/components/ui/layout';
import { usePageStyle } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';

interface StepProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One step of onboarding under its gradient band. */
export function Step({ title, message, footer, children }: StepProps): ReactElement {
  const { top } = useSafeAreaInsets();
  // On a short screen the mark gives way, so that the choices show without scrolling.
  const { height, textScale } = useLayout();
  const short = height / textScale < 620;
  const page = usePageStyle({ reading: true });
  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <ScrollView tabIndex={0} contentContainerStyle={page}>
        <HeroBackdrop className="items-center gap-1 p-4">
          {!short && <Image source={mark} alt="" aria-hidden style={{ width: 64, height: 64 }} />}
          <Text
            variant="hero"
            role="heading"
            color={hero.text}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </Text>
          <Text color={hero.quiet} className="max-w-full text-center">
            {message}
          </Text>
        </HeroBackdrop>
        {children}
      </ScrollView>
      <Footer>{footer}</Footer>
    </View>
  );
}
