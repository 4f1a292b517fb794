import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { api, getAuthorizationHeaders, readData } from './api';

const UPLOAD_TIMEOUT_MS = 90_000;

/**
 * Returns a mutation that PUTs a photo's URI to `path` and caches the response under `queryKey`.
 * Its `progress` goes from 0 to 1.
 */
export function usePhotoUpload({ path, params, queryKey }) {
  const { photos } = useAdapters();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);

  // `fetch` reports no upload progress.
  async function sendPhoto(uri, url) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    try {
      const { status, body } = await photos.uploadPhoto(uri, {
        url,
        headers: { ...getAuthorizationHeaders(), 'Content-Type': 'image/jpeg' },
        signal: controller.signal,
        onProgress: setProgress,
      });
      return new Response(body, { status });
    } finally {
      clearTimeout(timer);
    }
  }

  const mutation = useMutation({
    mutationFn: (uri) =>
      readData(api.PUT(path, { params, fetch: (request) => sendPhoto(uri, request.url) })),
    onMutate: () => setProgress(0),
    onSuccess: (data) => queryClient.setQueryData(queryKey, data),
  });
  return { ...mutation, progress };
}
