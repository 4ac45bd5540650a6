// Shows the link's code. It is in the URL fragment, which the browser never sends to the server.
/* global document, location, navigator */

const CODE_PATTERN = /^[0-9A-Z-]{8,64}$/i;

const showCode = code => {
  const copyButton = document.getElementById('copy-code');
  document.getElementById('code').textContent = code;
  document.getElementById('open-app').hash = code;
  document.getElementById('code-section').hidden = false;
  copyButton.addEventListener('click', async () => {
    await navigator.clipboard.writeText(code);
    copyButton.textContent = copyButton.dataset.copiedLabel;
  });
};

if (document.getElementById('code-section')) {
  const code = location.hash.slice(1);
  if (CODE_PATTERN.test(code)) {
    showCode(code);
  } else {
    document.getElementById('missing-code').hidden = false;
  }
}
