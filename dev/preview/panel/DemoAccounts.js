// Signs in as a demo account by filling in the app's own Sign-in form.
import { useState } from 'react';
import seed from '../../seed.json';
import { clearBrowserStores } from '../platform/stores';

const POLL_INTERVAL_MS = 100;
const FORM_TIMEOUT_MS = 15_000;
const ROLE_LABELS = { employee: 'Employee', manager: 'Manager', hr_admin: 'HR admin' };

const demoEmployees = seed.demoLogins.map(login =>
  seed.employees.find(({ email }) => email.startsWith(`${login}@`)),
);

const waitForNextPoll = () => new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));

const waitForPasswordInput = async frameRef => {
  const deadline = Date.now() + FORM_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await waitForNextPoll();
    const input = frameRef.current.contentDocument?.querySelector('input[type=password]');
    if (input) {
      return input;
    }
  }
  throw new Error(`The Sign-in form did not appear within ${FORM_TIMEOUT_MS} ms.`);
};

const fillInput = async (input, text) => {
  input.focus();
  input.select();
  input.ownerDocument.execCommand('insertText', false, text);
  await waitForNextPoll();
};

const submitSignInForm = async (frameRef, { email, password }) => {
  const passwordInput = await waitForPasswordInput(frameRef);
  await fillInput(passwordInput.ownerDocument.querySelector('input'), email);
  await fillInput(passwordInput, password);
  passwordInput.dispatchEvent(new window.KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
};

export const DemoAccounts = ({ frameRef, onRestart }) => {
  const [errorMessage, setErrorMessage] = useState(null);

  const signIn = employee => {
    setErrorMessage(null);
    clearBrowserStores();
    onRestart();
    submitSignInForm(frameRef, employee).catch(error => setErrorMessage(error.message));
  };

  return (
    <section>
      <h2>Reset the app and sign in as</h2>
      {demoEmployees.map(employee => (
        <button
          key={employee.email}
          className="row"
          title={`${employee.email} / ${employee.password}`}
          onClick={() => signIn(employee)}
        >
          {employee.fullName} <small>{ROLE_LABELS[employee.role]}</small>
        </button>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
};
