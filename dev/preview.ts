import type { AppStore } from '../src/app/create-store';
import type { ConversationPlayer } from './conversation/conversation-player';
import type { FakeServices } from './fakes/fake-services';

export interface Preview {
  store: AppStore;
  services: FakeServices;
  conversation: ConversationPlayer;
}

declare global {
  /** Lets the browser console and the end-to-end tests script the fakes. */
  var preview: Preview;
  /** Launches the URL's scenario again, which is much faster than a reload. */
  var restartPreview: () => Promise<void>;
}
