import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DashedBubble } from '../../transcript/components/Bubble';
import { CaptionText } from '../../transcript/components/CaptionText';
import { selectKeywordMatcher } from '../../../features/captions/keywords/keyword-matcher';
import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import { useAppSelector } from '../../../store/hooks';

/** The only component that subscribes to the partial text. */
export function PartialBubble(): ReactElement | null {
  // Android queues the view updates of a paused activity and replays them all at unlock.
  const text = useAppSelector(state =>
    state.app.isForeground ? state.captions.partialText : '',
  );
  const sizePt = useAppSelector(selectCaptionSizePt);
  const findKeywords = useAppSelector(selectKeywordMatcher);
  if (text === '') {
    return null;
  }
  return (
    <View className="px-4 pb-2.5">
      <DashedBubble>
        <CaptionText
          text={text}
          sizePt={sizePt}
          highlights={findKeywords(text)}
          isPartial
        />
      </DashedBubble>
    </View>
  );
}
