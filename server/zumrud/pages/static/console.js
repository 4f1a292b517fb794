const REFRESH_INTERVAL_MS = 5000;

/** Replaces each `data-live` region with the server's current one, and leaves a typed reply alone. */
async function refreshLiveRegions() {
  const regions = document.querySelectorAll('[data-live]');
  if (document.hidden || regions.length === 0) return;

  // An ended session answers with a redirect to the sign-in page.
  const response = await fetch(location.href, { redirect: 'error' }).catch(() => null);
  document.getElementById('stale-notice').hidden = Boolean(response?.ok);
  if (!response?.ok) return;

  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of regions) {
    const currentRegion = page.getElementById(region.id);
    if (currentRegion.innerHTML !== region.innerHTML) region.replaceWith(currentRegion);
  }
}

setInterval(refreshLiveRegions, REFRESH_INTERVAL_MS);
