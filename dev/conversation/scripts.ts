import { USER_VOICE } from '../fakes/fake-speaker-embedder';

export interface Utterance {
  voice: number;
  text: string;
}

const VOICE_ORDER = [1, USER_VOICE, 2, 1, USER_VOICE, 2, 1, 2, USER_VOICE];

const TEXTS_BY_LANGUAGE: Record<string, string[]> = {
  en: [
    'We moved dinner to seven. Can you still come?',
    'Seven is perfect.',
    'I can pick you up on the way, around half past six.',
    'Good. And how did it go at the doctor’s?',
    'Fine. One tablet with breakfast, and I go back in two weeks.',
    'Put it in the calendar and I’ll drive you.',
    'Should I make the lemon cake or the apple one?',
    'Lemon, no question.',
    'Lemon it is. I’ll bring the cream.',
  ],
  de: [
    'Wir essen jetzt um sieben. Kannst du trotzdem kommen?',
    'Sieben passt gut.',
    'Ich kann dich gegen halb sieben abholen.',
    'Schön. Und wie war es beim Arzt?',
    'Gut. Eine Tablette zum Frühstück, und in zwei Wochen zur Kontrolle.',
    'Trag es in den Kalender ein, dann fahre ich dich.',
    'Soll ich Zitronenkuchen oder Apfelkuchen backen?',
    'Zitrone, keine Frage.',
    'Also Zitrone. Ich bringe die Sahne mit.',
  ],
  es: [
    'Cenamos a las siete. ¿Todavía puedes venir?',
    'A las siete me va perfecto.',
    'Puedo recogerte a las seis y media.',
  ],
  ar: [
    'أجّلنا العشاء إلى السابعة. هل ما زلت تستطيع الحضور؟',
    'السابعة تناسبني تمامًا.',
    'يمكنني أن أمرّ عليك في السادسة والنصف.',
  ],
  zh: ['晚饭改到七点了。 你还能来吗？', '七点正好。', '我六点半顺路去接你。'],
};

/** A three-person conversation in `languageTag`, or in English if there is none. */
export function getConversation(languageTag: string): Utterance[] {
  const texts =
    TEXTS_BY_LANGUAGE[languageTag.split('-')[0]] ?? TEXTS_BY_LANGUAGE.en;
  return texts.map((text, index) => ({ voice: VOICE_ORDER[index], text }));
}
