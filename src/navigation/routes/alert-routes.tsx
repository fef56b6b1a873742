import { AlertSettingsScreen, AlertsScreen } from '@/features/alert';
import { renderOperatorLayout } from '@/features/auth';
import { InquiriesScreen, InquiryInboxScreen, InquiryScreen, NewInquiryScreen } from '@/features/inquiry';

import { Stack } from '../stack';

export type AlertRouteParams = {
  Alerts: undefined;
  AlertSettings: undefined;
  Inquiries: undefined;
  NewInquiry: undefined;
  Inquiry: { inquiryId: string };
  InquiryInbox: undefined;
};

export const alertRoutes = (
  <>
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
    <Stack.Screen name="Inquiries" component={InquiriesScreen} />
    <Stack.Screen name="NewInquiry" component={NewInquiryScreen} />
    <Stack.Screen name="Inquiry" component={InquiryScreen} />
    <Stack.Screen name="InquiryInbox" component={InquiryInboxScreen} layout={renderOperatorLayout} />
  </>
);
