export type AlertRouteParams = {
  Alerts: undefined;
  AlertSettings: undefined;
  Inquiries: undefined;
  Inquiry: { inquiryId: string };
  InquiryInbox: undefined;
};

export const alertRoutes = <></>;
