import type { RecognitionError } from './platform-recognizer';
import type { RecognizerErrorReason } from './speech-recognizer';

/**
 * - `benign`: silence, no match or a cancellation; the next task can start at once.
 * - `busy`: the service has not released the previous task yet.
 */
export type ErrorClass = 'benign' | 'busy' | RecognizerErrorReason;

const ERROR_CLASSES: Record<string, Record<number, ErrorClass> | undefined> = {
  android: {
    6: 'benign', // ERROR_SPEECH_TIMEOUT
    7: 'benign', // ERROR_NO_MATCH
    8: 'busy', // ERROR_RECOGNIZER_BUSY
    9: 'permissionDenied', // ERROR_INSUFFICIENT_PERMISSIONS
    10: 'busy', // ERROR_TOO_MANY_REQUESTS
    12: 'languageUnavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
    13: 'languageUnavailable', // ERROR_LANGUAGE_UNAVAILABLE
  },
  kLSRErrorDomain: {
    102: 'languageUnavailable',
    201: 'dictationDisabled',
    301: 'benign', // Cancelled
  },
  kAFAssistantErrorDomain: {
    216: 'benign', // Follows a cancellation
    1100: 'busy',
    1110: 'benign', // No speech
    1700: 'permissionDenied',
  },
};

export function classifyError({
  domain,
  code,
  underlyingCode,
}: RecognitionError): ErrorClass {
  const isNoMatch =
    domain === 'kAFAssistantErrorDomain' &&
    code === 203 &&
    underlyingCode === 1;
  return isNoMatch ? 'benign' : ERROR_CLASSES[domain]?.[code] ?? 'failure';
}

export function classifyStartRejection(error: unknown): RecognizerErrorReason {
  const code = (error as { code?: unknown } | undefined)?.code;
  return code === 'languageUnavailable' ? code : 'failure';
}
