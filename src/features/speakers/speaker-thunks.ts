import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk } from '../../store/types';
import {
  liveSessionChanged,
  selectPeople,
  voiceIdentified,
} from './people/people-slice';
import { createSpeakerTimeline } from './timeline/create-speaker-timeline';
import { createKnownPerson } from './timeline/person-matching';
import type { SpeakerTimeline } from './timeline/speaker-timeline';

/** Creates the timeline of a new session, and drops the voices of the previous one. */
export function openSpeakerTimeline(
  sessionId: string,
): AppThunk<SpeakerTimeline> {
  return (dispatch, getState, { speakerEmbedder, clock, liveVoices }) => {
    const { voiceProfile } = getState().calibration;
    const selectKnownPeople = createSelector([selectPeople], people =>
      people.map(({ id, embedding }) =>
        createKnownPerson(id, speakerEmbedder.projectEmbedding(embedding)),
      ),
    );
    const timeline = createSpeakerTimeline({
      speakerEmbedder,
      clock,
      profileVector:
        voiceProfile &&
        speakerEmbedder.projectEmbedding(voiceProfile.embedding),
      getPeople: () => selectKnownPeople(getState()),
    });
    timeline.on('voiceIdentified', (voiceId, personId) => {
      const person = selectPeople(getState()).find(({ id }) => id === personId);
      dispatch(
        voiceIdentified({
          sessionId,
          voiceId,
          personId,
          name: person?.name ?? null,
        }),
      );
    });
    liveVoices.timeline = timeline;
    dispatch(liveSessionChanged(sessionId));
    return timeline;
  };
}
