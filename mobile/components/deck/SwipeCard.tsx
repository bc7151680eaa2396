import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { colors, radius } from '../../constants/theme';
import { useSwipe } from '../../hooks/watch/useSwipe';
import type { DeckAnswer, DeckCard } from '../../store/slices/deck';
import { describeTitle } from '../title/describe';
import { ANSWERS } from './answers';
import { CardFace } from './CardFace';
import { Stamp } from './Stamp';

/** How much of each card behind shows above the one before it. */
export const CARD_PEEK = 8;
const SHRINK_PER_DEPTH = 0.06;
const SHADE_PER_DEPTH = 0.3;
const POINTS_PER_DEGREE = 18;

interface Props {
  card: DeckCard;
  width: number;
  height: number;
  /** 0 at the top of the stack. */
  depth: number;
  answer?: DeckAnswer;
  onAnswer: (answer: DeckAnswer) => void;
}

export function SwipeCard({ card, width, height, depth, answer, onAnswer }: Props): ReactNode {
  const navigation = useNavigation();
  const { title, reason } = card;
  const onTop = depth === 0 && !answer;
  const onTap = (): void => navigation.navigate('Title', { titleId: title.id });
  const { gesture, x, y, presence, onPress } = useSwipe({ onTop, answer, onAnswer, onTap });

  const sunk = useDerivedValue(() => withTiming(depth, { duration: 200 }));
  const shade = useAnimatedStyle(() => ({ opacity: sunk.get() * SHADE_PER_DEPTH }));
  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(1, presence.get() * 4),
    transform: [
      { translateX: x.get() },
      { translateY: y.get() - sunk.get() * (CARD_PEEK + (height * SHRINK_PER_DEPTH) / 2) },
      { rotate: `${x.get() / POINTS_PER_DEGREE}deg` },
      { scale: 1 - sunk.get() * SHRINK_PER_DEPTH },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={onTop ? 'top-card' : undefined}
        aria-hidden={!onTop}
        style={[styles.card, { width, height, pointerEvents: onTop ? 'auto' : 'none' }, motion]}
      >
        <Pressable
          role="button"
          aria-label={`${title.name}. ${describeTitle(title)}. ${reason}`}
          tabIndex={onTop ? 0 : -1}
          onPress={onTop ? onPress : undefined}
        >
          <CardFace card={card} width={width} height={height} />
        </Pressable>
        <Animated.View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
        {depth === 0 && ANSWERS.map((each) => <Stamp key={each.answer} {...each} x={x} y={y} />)}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', overflow: 'hidden', borderRadius: radius.sheet },
  shade: { backgroundColor: colors.background, pointerEvents: 'none' },
});
