import { openURL } from 'expo-linking';

import { getApiUrl } from './api';

export const openTerms = (language) => openURL(`${getApiUrl()}/terms?language=${language}`);
