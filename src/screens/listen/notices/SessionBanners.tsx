import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eraser from 'lucide-react-native/icons/eraser';
import Save from 'lucide-react-native/icons/save';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { selectCanUndoClear } from '../../../features/captions/caption-selectors';
import {
  clearUndoExpired,
  clearUndone,
  cutOffNoticeDismissed,
  saveDecisionReopened,
} from '../../../features/captions/captions-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';

/** Long enough for a slow reader. Afterwards the banner's space returns to the captions. */
const UNDO_CLEAR_TIMEOUT_MS = 20_000;

function UndoClearBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const hiddenEntryIds = useAppSelector(state => state.captions.hiddenEntryIds);
  useEffect(
    () =>
      clock.setTimeout(
        () => dispatch(clearUndoExpired()),
        UNDO_CLEAR_TIMEOUT_MS,
      ),
    [clock, dispatch, hiddenEntryIds],
  );
  return (
    <Banner tone="info" icon={Eraser} title={t('listen.cleared')}>
      <Button
        label={t('common.undo')}
        isCompact
        onPress={() => dispatch(clearUndone())}
      />
    </Banner>
  );
}

/** What became of a conversation: cut off, not yet saved, or cleared from the screen. */
export function SessionBanners(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCutOff = useAppSelector(
    state => state.captions.cutOffSessionId !== null,
  );
  const isUndecided = useAppSelector(
    ({ captions }) =>
      captions.isSaveDecisionPostponed &&
      captions.undecidedSessionIds.length > 0,
  );
  const canUndoClear = useAppSelector(selectCanUndoClear);
  return (
    <>
      {canUndoClear && <UndoClearBanner />}
      {isUndecided && (
        <Banner tone="warning" icon={Save} title={t('listen.undecided.title')}>
          <Button
            label={t('listen.undecided.action')}
            isCompact
            onPress={() => dispatch(saveDecisionReopened())}
          />
        </Banner>
      )}
      {isCutOff && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t('listen.cutOff.title')}
          body={t('listen.cutOff.body')}
        >
          <Button
            label={t('common.dismiss')}
            variant="secondary"
            isCompact
            onPress={() => dispatch(cutOffNoticeDismissed())}
          />
        </Banner>
      )}
    </>
  );
}
