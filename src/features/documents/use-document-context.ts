import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import { useOrganization } from '@/session/use-session';

import type { DocumentContext } from './document-context';

export function useDocumentContext(): DocumentContext {
  return { text: useText(), format: useFormat(), organization: useOrganization() };
}
