import type { ReactElement } from 'react';

import { openDialler } from '@/lib/phone-call';
import { useText } from '@/locales/use-text';

import { IconButton, type IconButtonProps } from './ui/icon-button';
import { showToast } from './ui/toast';

interface CallButtonProps extends Pick<IconButtonProps, 'variant'> {
  name: string;
  phone: string;
}

export function CallButton({ name, phone, variant = 'tinted' }: CallButtonProps): ReactElement {
  const { common } = useText();
  return (
    <IconButton
      icon="phone"
      label={common.call(name)}
      variant={variant}
      onPress={() => openDialler(phone).catch(() => showToast('error', common.callFailed))}
    />
  );
}
