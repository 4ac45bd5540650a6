// Sends each chosen file as one request, and shows its progress and result.
const MAX_PARALLEL_UPLOADS = 3;

const getElement = id => document.getElementById(id);
const form = getElement('open');
const queue = [];
let activeCount = 0;

const showSection = status => {
  form.hidden = true;
  getElement(status).hidden = false;
  getElement(status).querySelector('h1').focus();
};

const showError = message => {
  getElement('error').textContent = message ?? '';
  getElement('error').hidden = !message;
};

// Resolves to the response body, which is empty if the request did not get through.
const sendRequest = (path, { file, onProgress } = {}) =>
  new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.open('POST', `${window.location.pathname}/${path}`);
    request.responseType = 'json';
    request.setRequestHeader('Authorization', `Bearer ${window.location.hash.slice(1)}`);
    if (file) {
      request.setRequestHeader('X-File-Name', encodeURIComponent(file.name));
      request.upload.onprogress = event => onProgress(event.loaded / event.total);
    }
    request.onloadend = () => resolve(request.response ?? {});
    request.send(file);
  });

const setRowState = (row, state, message = form.dataset[state]) => {
  row.className = state;
  row.querySelector('.result').textContent = message;
  row.querySelector('progress').hidden = state !== 'uploading';
  row.querySelector('button').hidden = state !== 'failed';
  if (state === 'refused') {
    row.scrollIntoView({ block: 'nearest' });
  }
};

const uploadFile = async ({ file, row }) => {
  setRowState(row, 'uploading');
  const { status, fileCount, message } = await sendRequest('files', {
    file,
    onProgress: fraction => (row.querySelector('progress').value = fraction),
  });
  if (status === 'open') {
    setRowState(row, 'uploaded');
    const counter = getElement('file-count');
    counter.textContent = Math.max(fileCount, Number(counter.textContent));
    getElement('finish-section').hidden = false;
  } else if (status) {
    queue.length = 0;
    showSection(status);
  } else {
    setRowState(row, message ? 'refused' : 'failed', message);
  }
};

const processQueue = () => {
  while (activeCount < MAX_PARALLEL_UPLOADS && queue.length > 0) {
    activeCount += 1;
    uploadFile(queue.shift()).then(() => {
      activeCount -= 1;
      processQueue();
    });
  }
  getElement('finish').disabled = activeCount > 0;
};

const enqueueFile = (file, row) => {
  setRowState(row, 'waiting');
  queue.push({ file, row });
  processQueue();
};

const findRefusal = (file, rules) => {
  const rule = rules.byExtension[file.name.slice(file.name.lastIndexOf('.')).toLowerCase()];
  if (!rule) {
    return rules.wrongTypeMessage;
  }
  return file.size > rule.maxBytes ? rule.message : null;
};

const addFiles = files => {
  const isSingle = !getElement('file-input').multiple;
  if (isSingle && files.length + activeCount > 1) {
    showError(form.dataset.oneFileOnly);
    return;
  }
  showError(null);
  if (isSingle) {
    getElement('files').replaceChildren();
  }
  const rules = JSON.parse(form.dataset.rules);
  for (const file of files) {
    const row = getElement('file-row').content.firstElementChild.cloneNode(true);
    row.querySelector('.name').textContent = file.name;
    row.querySelector('button').onclick = () => enqueueFile(file, row);
    getElement('files').append(row);
    const refusal = findRefusal(file, rules);
    if (refusal) {
      setRowState(row, 'refused', refusal);
    } else {
      enqueueFile(file, row);
    }
  }
};

const finishUpload = async () => {
  getElement('finish').disabled = true;
  const { status, message } = await sendRequest('completion');
  getElement('finish').disabled = false;
  if (status) {
    showSection(status);
  } else {
    showError(message ?? form.dataset.failed);
  }
};

const handleDrag = event => {
  // Otherwise the browser replaces the page with the dropped file.
  event.preventDefault();
  getElement('drop-zone').classList.toggle('is-active', event.type === 'dragover');
  if (event.type === 'drop') {
    addFiles([...event.dataTransfer.files]);
  }
};

if (form && !window.location.hash) {
  showSection('expired');
} else if (form) {
  getElement('file-input').onchange = ({ target }) => {
    addFiles([...target.files]);
    // Lets the admin choose the same file again after correcting it.
    target.value = '';
  };
  getElement('finish').onclick = finishUpload;
  ['dragover', 'dragleave', 'drop'].forEach(type => window.addEventListener(type, handleDrag));
  window.onbeforeunload = event => (activeCount > 0 ? event.preventDefault() : undefined);
}
