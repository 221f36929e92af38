import { getStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../services/clipboard';

export const deviceClipboard: ClipboardService = { readText: () => getStringAsync() };
