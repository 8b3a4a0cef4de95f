import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabItem } from '@/components/layout';
import { isAdministrator } from '@/domain/access/permissions';
import { AdminScreen } from '@/features/admin';
import { CatalogScreen } from '@/features/catalog';
import { ConversationListScreen } from '@/features/conversations';
import { FollowUpListScreen, useOverdueCount } from '@/features/followUps';
import { LeadListScreen } from '@/features/leads';
import { QuotationListScreen } from '@/features/quotations';
import { useActor } from '@/hooks';
import type { TabParams } from '@/types/navigation';

export interface Tab extends TabItem {
  key: keyof TabParams;
  component: ComponentType;
}

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Conversations: 'conversations',
  Leads: 'leads',
  FollowUps: 'follow-ups',
  Quotes: 'quotes',
  Catalog: 'catalog',
  Admin: 'admin',
};

export function useTabs(): Tab[] {
  const { t } = useTranslation();
  const actor = useActor();
  const overdueCount = useOverdueCount();
  const tabs: Tab[] = [
    {
      key: 'Conversations',
      component: ConversationListScreen,
      label: t('conversations.title'),
      icon: 'chat-3-line',
      activeIcon: 'chat-3-fill',
    },
    {
      key: 'Leads',
      component: LeadListScreen,
      label: t('tabs.leads'),
      icon: 'user-star-line',
      activeIcon: 'user-star-fill',
    },
    {
      key: 'FollowUps',
      component: FollowUpListScreen,
      label: t('tabs.followUps'),
      icon: 'calendar-check-line',
      activeIcon: 'calendar-check-fill',
      badge: { count: overdueCount, label: t('tabs.overdue', { count: overdueCount }) },
    },
    {
      key: 'Quotes',
      component: QuotationListScreen,
      label: t('tabs.quotes'),
      icon: 'file-list-3-line',
      activeIcon: 'file-list-3-fill',
    },
    {
      key: 'Catalog',
      component: CatalogScreen,
      label: t('tabs.catalog'),
      icon: 'book-open-line',
      activeIcon: 'book-open-fill',
    },
    {
      key: 'Admin',
      component: AdminScreen,
      label: t('tabs.admin'),
      icon: 'shield-user-line',
      activeIcon: 'shield-user-fill',
    },
  ];
  return tabs.filter((tab) => tab.key !== 'Admin' || isAdministrator(actor));
}
