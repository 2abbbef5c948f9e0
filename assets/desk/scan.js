// Reads a QR code into the page's search form with the camera, in browsers that have a barcode reader of their own.
const LOOK_EVERY_MS = 150;

const panel = document.querySelector('[data-scan]');
const [button, video, problem] = ['button', 'video', '.error'].map((selector) => panel.querySelector(selector));
const search = document.querySelector('input[type=search]');

async function scan() {
  const detector = new window.BarcodeDetector({ formats: ['qr_code'] });
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    video.srcObject = stream;
    await video.play();
    while (!video.hidden) {
      const [found] = await detector.detect(video);
      if (found) return Object.assign(search, { value: found.rawValue }).form.requestSubmit();
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

panel.hidden = !('BarcodeDetector' in window);
button.addEventListener('click', () => {
  video.hidden = !video.hidden;
  problem.hidden = true;
  if (video.hidden) return;
  scan().catch(() => {
    video.hidden = true;
    problem.hidden = false;
  });
});
