import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabItem } from '@/components/layout';
import { ConversationListScreen } from '@/features/conversations';
import type { TabParams } from '@/types/navigation';

export interface Tab extends TabItem {
  key: keyof TabParams;
  component: ComponentType;
}

export const TAB_PATHS: Record<keyof TabParams, string> = { Conversations: 'conversations' };

export function useTabs(): Tab[] {
  const { t } = useTranslation();
  return [
    {
      key: 'Conversations',
      component: ConversationListScreen,
      label: t('conversations.title'),
      icon: 'chat-3-line',
      activeIcon: 'chat-3-fill',
    },
  ];
}
