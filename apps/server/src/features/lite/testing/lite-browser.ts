import { TEST_PASSWORD, type TestUser } from '../../../testing/test-users';

type Fields = Record<string, string>;

const HIDDEN_FIELD = /type="hidden" name="(\w+)" value="([^"]*)"/g;

/** The least of a browser: it keeps cookies, follows redirects and sends a page's forms. */
export class LiteBrowser {
  readonly cookies = new Map<string, string>();
  readonly cookieHeaders: string[] = [];

  constructor(private readonly origin: string) {}

  static async signedIn({ url, name }: TestUser): Promise<LiteBrowser> {
    const browser = new LiteBrowser(url);
    const page = await browser.open('/lite/sign-in');
    await page.submit('Sign in', { name, password: TEST_PASSWORD });
    return browser;
  }

  /** With no password to check, for tests that play many people. A viewer has no token. */
  static of({ url, token }: { url: string; token?: string }): LiteBrowser {
    const browser = new LiteBrowser(url);
    if (token) browser.cookies.set('relief_session', token);
    return browser;
  }

  /** Posts with this browser's proof, whether or not a page offers such a form. */
  async post(path: string, fields: Fields): Promise<LitePage> {
    const { markup } = await this.open('/lite/sign-in');
    const proof = /name="proof" value="([^"]+)"/.exec(markup)?.[1] ?? '';
    return this.open(path, { ...fields, proof });
  }

  async open(path: string, fields?: Fields): Promise<LitePage> {
    const cookie = [...this.cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(this.origin + path, {
      redirect: 'manual',
      headers: { cookie, 'accept-encoding': 'gzip' },
      ...(fields && { method: 'POST', body: new URLSearchParams(fields) }),
    });
    for (const header of response.headers.getSetCookie()) {
      const [name = '', value = ''] = header.split(/[=;]/);
      this.cookieHeaders.push(header);
      if (value) this.cookies.set(name, value);
      else this.cookies.delete(name);
    }
    const markup = await response.text();
    const location = response.headers.get('location');
    return location ? this.open(location) : new LitePage(this, path, response, markup);
  }
}

class LitePage {
  constructor(
    private readonly browser: LiteBrowser,
    readonly path: string,
    readonly response: Response,
    readonly markup: string,
  ) {}

  /** Sends the form that has this button, with its hidden fields and the given ones. */
  submit(button: string, fields: Fields = {}): Promise<LitePage> {
    const pattern = new RegExp(`>\\s*${button}\\s*</button>`);
    const form = this.markup.match(/<form.*?<\/form>/gs)?.find((one) => pattern.test(one));
    const action = form?.match(/action="([^"]*)"/)?.[1];
    if (!form || !action) throw new Error(`No "${button}" on ${this.path}`);
    const hidden = Array.from(form.matchAll(HIDDEN_FIELD), ([, name, value]) => [name, value]);
    return this.browser.open(action, { ...Object.fromEntries(hidden), ...fields });
  }
}
