import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DashedBubble } from '../../../components/transcript/Bubble';
import { CaptionText } from '../../../components/transcript/CaptionText';
import { selectKeywordMatcher } from '../../../keywords/keyword-matcher';
import { selectCaptionSizePt } from '../../../preferences/preferences-slice';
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
