import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';

/** Holds the photo under review. Its file is deleted on a retake and when the screen closes. */
export function usePreparedPhoto() {
  const { photos } = useAdapters();
  const [state, setState] = useState({});

  useEffect(() => () => photos.deletePreparedPhotos(), [photos]);

  async function loadPhoto(source, getSourceUri) {
    setState({ isLoading: true });
    try {
      const sourceUri = await getSourceUri();
      setState(sourceUri ? { photo: { source, uri: await photos.preparePhoto(sourceUri) } } : {});
    } catch {
      setState({ failedSource: source });
    }
  }

  function discardPhoto() {
    photos.deletePreparedPhotos();
    setState({});
  }

  return {
    ...state,
    loadFromCamera: (takePhoto) => loadPhoto('camera', takePhoto),
    loadFromGallery: () => loadPhoto('gallery', photos.pickPhoto),
    discardPhoto,
  };
}
