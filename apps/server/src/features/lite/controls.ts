import { html, type Content, type Html } from './html';
import type { Visit } from './visit';

interface Field {
  name: string;
  label: string;
  hint?: string;
  /** Shown until the form has been sent once. */
  initial?: string;
}

export function hidden(name: string, value: string | null | undefined): Content {
  return value && html`<input type="hidden" name="${name}" value="${value}" />`;
}

export function postForm({ proof }: Visit, path: string, content: Content): Html {
  return html`<form method="post" action="${path}">${hidden('proof', proof)}${content}</form>`;
}

/** The hint and the problem, which stand between a label and its control. */
function notes({ problems }: Visit, { name, hint }: Field): Html {
  const problem = problems.get(name);
  return html`<div id="${name}-notes">
    ${hint && html`<p class="muted">${hint}</p>`}
    ${problem && html`<p class="error">${problem}</p>`}
  </div>`;
}

function labelled(visit: Visit, field: Field, control: (common: Html) => Html): Html {
  const { name, label } = field;
  const invalid = visit.problems.has(name) && html`aria-invalid="true"`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${notes(visit, field)}
    ${control(html`id="${name}" name="${name}" aria-describedby="${name}-notes" ${invalid}`)}
  </div>`;
}

const valueOf = ({ typed }: Visit, { name, initial = '' }: Field) => typed[name] ?? initial;

export function textInput(visit: Visit, field: Field, attributes?: Html): Html {
  const value = valueOf(visit, field);
  return labelled(
    visit,
    field,
    (common) => html`<input ${common} value="${value}" dir="auto" ${attributes} />`,
  );
}

/** The one field that is never sent back. */
export function passwordInput(visit: Visit, field: Field, purpose: 'new' | 'current'): Html {
  return labelled(
    visit,
    field,
    (common) =>
      html`<input ${common} type="password" autocomplete="${purpose}-password" required />`,
  );
}

export function textArea(visit: Visit, field: Field): Html {
  const value = valueOf(visit, field);
  return labelled(
    visit,
    field,
    (common) => html`<textarea ${common} rows="3" dir="auto">${value}</textarea>`,
  );
}

interface Option {
  value: string;
  label: string;
  about?: string;
}

function choice(type: 'radio' | 'checkbox', name: string, option: Option, chosen: boolean): Html {
  const about = option.about && html`<span class="muted">${option.about}</span>`;
  return html`<label class="choice">
    <input type="${type}" name="${name}" value="${option.value}" ${chosen && html`checked`} />
    <span>${option.label} ${about}</span>
  </label>`;
}

function group(visit: Visit, field: Field, choices: Html[], isWide: boolean): Html {
  return html`<fieldset id="${field.name}" aria-describedby="${field.name}-notes">
    <legend>${field.label}</legend>
    ${notes(visit, field)}
    <div class="choices ${isWide && 'wide'}">${choices}</div>
  </fieldset>`;
}

export function radios(visit: Visit, field: Field, options: Option[]): Html {
  const chosen = valueOf(visit, field);
  const choices = options.map((one) => choice('radio', field.name, one, one.value === chosen));
  const isExplained = options.some(({ about }) => about);
  return group(visit, field, choices, isExplained);
}

/** Each box is a field of its own, named by its option's value. */
export function checkboxes(visit: Visit, field: Field, options: Option[]): Html {
  const choices = options.map((one) =>
    choice('checkbox', one.value, one, one.value in visit.typed),
  );
  return group(visit, field, choices, false);
}

export function checkbox(option: Option, isChecked: boolean): Html {
  return html`<div class="choices">${choice('checkbox', option.value, option, isChecked)}</div>`;
}
