import escapeHtml from 'escape-html';

const SUGGESTED_EMAILS = ['asha.verma@gmail.com', 'karthik.rao@gmail.com', 'neha@mail.example'];

/** A page that repeats the authorization request with the chosen address as its `login_hint`. */
export function renderAccountChooser(requestParams: URLSearchParams): string {
  const hiddenInputs = [...requestParams]
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
    )
    .join('');
  const accountButtons = SUGGESTED_EMAILS.map(
    (email) => `<button name="login_hint" value="${email}">${email}</button>`,
  ).join('');
  return `<!doctype html><html lang="en"><title>Choose an account</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { font-family: system-ui; max-width: 360px; margin: 32px auto; padding: 0 16px }
      form, label { display: grid; gap: 8px; margin-top: 16px }
      button, input { font: inherit; padding: 12px }
    </style>
    <h1>Choose an account</h1><p>This local page stands in for Google.</p>
    <form>${hiddenInputs}${accountButtons}</form>
    <form>${hiddenInputs}
      <label>Another account <input type="email" name="login_hint" required></label>
      <button>Continue</button>
    </form>`;
}
