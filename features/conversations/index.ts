import type { Routes } from '@/types/navigation';
import { ConversationScreen } from './ConversationScreen';
import { EditConversationScreen } from './EditConversationScreen';
import { NewConversationScreen } from './NewConversationScreen';

export { selectConversationRow } from './conversationList';
export { ConversationListScreen } from './ConversationListScreen';
export { ConversationRow } from './ConversationRow';

export const conversationRoutes: Routes = {
  NewConversation: { component: NewConversationScreen, path: 'conversations/new/:captureId', needsStand: true },
  Conversation: { component: ConversationScreen, path: 'conversations/:conversationId', needsStand: true },
  EditConversation: { component: EditConversationScreen, path: 'conversations/:conversationId/edit', needsStand: true },
};
