const REFRESH_INTERVAL_MS = 5000;

/** Replaces each `data-live` region with the server's current one, and leaves a typed reply alone. */
async function refreshLiveRegions() {
  const regions = document.querySelectorAll('[data-live]');
  if (document.hidden || regions.length === 0) return;

  const response = await fetch(location.href);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of regions) {
    const currentRegion = page.getElementById(region.id);
    if (currentRegion && currentRegion.innerHTML !== region.innerHTML) {
      region.replaceWith(currentRegion);
    }
  }
}

setInterval(refreshLiveRegions, REFRESH_INTERVAL_MS);
