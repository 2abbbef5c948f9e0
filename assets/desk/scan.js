// Reads a barcode or QR code into a form with the camera, in browsers that have a barcode reader of their own.
const LOOK_EVERY_MS = 150;

const make = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** Gives nothing if the dialog is closed first. */
async function readCode(dialog, video) {
  const detector = new window.BarcodeDetector();
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    video.srcObject = stream;
    if (dialog.open) await video.play();
    while (dialog.open) {
      const [found] = await detector.detect(video);
      if (found && dialog.open) return found.rawValue;
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

async function scan({ form, dataset, ariaLabel }) {
  const dialog = make('dialog', { className: 'card', ariaLabel, onclose: () => dialog.remove() });
  const video = make('video', { muted: true, playsInline: true });
  dialog.append(
    video,
    make('button', { className: 'quiet', textContent: dataset.close, onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();
  const code = await readCode(dialog, video).catch(() =>
    video.replaceWith(make('p', { className: 'notice error', role: 'alert', textContent: dataset.failure })),
  );
  if (!code) return;
  dialog.close();
  form.querySelector('[data-scanner], [type=search]').value = code;
  form.requestSubmit();
}

document.body.classList.add('can-scan');
document.addEventListener('click', ({ target }) => {
  const button = target.closest('button.camera');
  if (button) void scan(button);
});
