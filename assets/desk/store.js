// Offers this device's time zone and position to the store's form.
const locate = document.querySelector('#locate');
const failure = document.querySelector('#locate-failed');
const { timeZone, lat: position } = locate.form.elements;

if (!timeZone.value) {
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  timeZone.add(new Option(zone.replaceAll('_', ' '), zone, true, true), 1);
}

locate.hidden = false;
locate.addEventListener('click', () => {
  failure.hidden = true;
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => {
      position.value = `${coords.latitude.toFixed(6)}, ${coords.longitude.toFixed(6)}`;
      position.dispatchEvent(new Event('input', { bubbles: true }));
    },
    () => (failure.hidden = false),
    { enableHighAccuracy: true, timeout: 15_000 },
  );
});
