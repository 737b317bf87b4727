import { findPhoneNumber } from '@relief/domain/phone';

import { useT } from '../../../i18n/useT';
import { Notice } from '../../../ui/Notice';

interface PhoneNumberNoticeProps {
  publicText: string;
  actionLabel: string;
  onTakeOut: (phone: string, remainingText: string) => void;
}

/** Offers to take a phone number out of public text. Nothing changes unless the writer agrees. */
export function PhoneNumberNotice({ publicText, actionLabel, onTakeOut }: PhoneNumberNoticeProps) {
  const t = useT();
  const phone = findPhoneNumber(publicText);
  if (!phone) return null;
  const start = publicText.indexOf(phone);
  const parts = [
    publicText.slice(0, start).trimEnd(),
    publicText.slice(start + phone.length).trimStart(),
  ];
  return (
    <Notice
      tone="warning"
      message={t('requests.phoneFound', { phone })}
      action={{ label: actionLabel, onPress: () => onTakeOut(phone, parts.join(' ').trim()) }}
    />
  );
}
