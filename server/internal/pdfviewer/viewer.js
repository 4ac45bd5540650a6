// Zooms the pages, and loads them in order so that all have arrived before the link expires.
const ZOOM_LEVELS = [1, 1.5, 2, 3];
const zoomInButton = document.getElementById('zoom-in');
const zoomOutButton = document.getElementById('zoom-out');
let zoomIndex = 0;

const changeZoom = step => {
  const scrollRatio = window.scrollY / document.body.scrollHeight;
  zoomIndex += step;
  document.documentElement.style.setProperty('--zoom', ZOOM_LEVELS[zoomIndex]);
  window.scrollTo(0, scrollRatio * document.body.scrollHeight);
  zoomOutButton.disabled = zoomIndex === 0;
  zoomInButton.disabled = zoomIndex === ZOOM_LEVELS.length - 1;
};

const waitForImage = image =>
  new Promise(resolve => {
    image.onload = resolve;
    image.onerror = resolve;
    image.loading = 'eager';
    if (image.complete) {
      resolve();
    }
  });

const loadPages = async () => {
  for (const section of document.querySelectorAll('section')) {
    const image = section.querySelector('img');
    await waitForImage(image);
    const hasFailed = image.naturalWidth === 0;
    section.querySelector('.sheet').hidden = hasFailed;
    section.querySelector('.error').hidden = !hasFailed;
  }
};

zoomInButton.addEventListener('click', () => changeZoom(1));
zoomOutButton.addEventListener('click', () => changeZoom(-1));
loadPages();
