import { shallowEqual } from 'react-redux';
import type { AppThunk } from '../../../store/types';
import { openSpeakerTimeline } from '../../speakers/speaker-thunks';
import type { VoiceId } from '../../speakers/timeline/speaker-timeline';
import { resolveVoiceSpeaker } from '../../transcripts/speakers';
import {
  recognizedSegmentsChanged,
  selectSegment,
  selectTranscript,
  voiceHeard,
} from '../../transcripts/transcripts-slice';
import { segmentSplit, partialChanged } from '../captions-slice';
import { selectKeywordMatcher } from '../keywords/keyword-matcher';
import { WordAlerts } from '../keywords/word-alerts';
import { getSessionTimeMs } from '../live-entries';
import { Announcer } from './announcer';
import { CaptionPipeline, type TranscriptStage } from './caption-pipeline';
import { EchoFilter } from './echo-filter';

function createTranscriptStage(sessionId: string): AppThunk<TranscriptStage> {
  return (dispatch, getState) => ({
    getSessionTimeMs: () => dispatch(getSessionTimeMs()),

    isSegmentFixed(segmentId) {
      const segment = selectSegment(getState(), sessionId, segmentId);
      return (
        segment !== undefined &&
        (segment.isTextCorrected ||
          segment.isSpeakerCorrected ||
          segment.isBookmarked)
      );
    },

    showPartial(text, runs) {
      const { partialText, partialRuns } = getState().captions;
      const isUnchanged =
        text === partialText &&
        runs.length === partialRuns.length &&
        runs.every((run, index) => shallowEqual(run, partialRuns[index]));
      if (isUnchanged) {
        return;
      }
      for (const { voiceId } of runs) {
        const speakers = selectTranscript(getState(), sessionId)?.speakers;
        if (
          voiceId !== null &&
          !speakers?.some(({ voiceIds }) => voiceIds.includes(voiceId))
        ) {
          dispatch(voiceHeard({ sessionId, voiceId }));
        }
      }
      dispatch(partialChanged({ text, runs }));
    },

    saveSegments(segments, removedSegmentIds) {
      for (const { id, sourceId } of segments) {
        if (sourceId !== undefined && sourceId !== id) {
          dispatch(segmentSplit({ sourceId, segmentId: id }));
        }
      }
      dispatch(
        recognizedSegmentsChanged({ sessionId, segments, removedSegmentIds }),
      );
    },
  });
}

/** Connects the stages of `CaptionPipeline` to the store and the phone. */
export function createCaptionPipeline(
  sessionId: string,
): AppThunk<CaptionPipeline> {
  return (dispatch, getState, context) => {
    const { clock, haptics, microphone, screenReader } = context;
    const getTranscript = () => selectTranscript(getState(), sessionId);
    const getSpeaker = (voiceId: VoiceId) => {
      const transcript = getTranscript();
      return transcript && resolveVoiceSpeaker(transcript, voiceId);
    };
    const echoFilter = new EchoFilter(clock);

    return new CaptionPipeline({
      clock,
      microphone,
      recognizer: context.speechRecognizer,
      echoFilter,
      timeline: dispatch(openSpeakerTimeline(sessionId)),
      transcript: dispatch(createTranscriptStage(sessionId)),
      announcer: new Announcer(screenReader, echoFilter, getSpeaker),
      wordAlerts: new WordAlerts({
        clock,
        canIdentifyUser: getTranscript()?.session.hasVoiceProfile === true,
        isUser: voiceId => getSpeaker(voiceId)?.isUser === true,
        findKeywords: text => selectKeywordMatcher(getState())(text),
        vibrate: () => haptics.vibrateBriefly(),
      }),
    });
  };
}
