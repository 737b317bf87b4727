import { html } from './html';

/** The colours of LOOK.md, written out twice: old phones' browsers have no custom properties. */
// oxfmt-ignore
export const STYLES = html`<style>
  *{box-sizing:border-box}
  body{margin:0;background:#fff;color:#14181f;font:1rem/1.5 system-ui,sans-serif;overflow-wrap:break-word;overflow-wrap:anywhere}
  header,main,footer{display:block;max-width:40rem;margin:0 auto;padding:0 16px}
  footer{margin-top:32px;padding-bottom:24px;border-top:1px solid #dde1e8}
  h1{font-size:1.5rem;line-height:1.25;margin:20px 0 8px}
  h2{font-size:1.125rem;line-height:1.3;margin:28px 0 8px}
  p{margin:8px 0}
  a{color:inherit}
  :focus-visible{outline:3px solid #1a5fd0;outline-offset:2px}
  .skip:not(:focus){position:absolute;top:-10em}
  .brand{margin:12px 0 0}
  .brand b{font-size:1.25rem;margin-inline-end:4px}
  nav a,.link,summary{display:inline-block;padding:12px 0;font-weight:600}
  nav a{margin-inline-end:16px}
  nav a[aria-current]:not([aria-current=false]){text-decoration:none;box-shadow:inset 0 -3px}
  summary{display:list-item;cursor:pointer}
  details{border-bottom:1px solid #dde1e8;padding-bottom:4px}
  .muted,dt{color:#4b5565;font-size:.875rem;font-weight:400}
  .words,dd{white-space:pre-line}
  dd{margin:0 0 8px}
  .card,.notice{margin:12px 0;padding:8px 16px;border-radius:12px;background:#f2f4f8}
  .card h2,.notice h2,.card dl{margin:8px 0}
  .warning{background:#fff1cc}
  .danger{background:#fde8e9}
  .success{background:#e1f5e6}
  .error{color:#b3121d;font-weight:600;margin:4px 0}
  .rows{list-style:none;margin:0;padding:0}
  .rows li{padding:12px 0;border-bottom:1px solid #dde1e8}
  .rows a{display:inline-block;padding:2px 0;font-weight:700}
  .rows p{margin:2px 0}
  .badge{display:inline-block;padding:1px 8px;border-radius:8px;background:#556070;color:#fff;font-size:.8125rem;font-weight:700}
  .medium{background:#0f6672}
  .high{background:#7b2d9e}
  .life_threatening{background:#b3121d}
  .field,fieldset{margin:16px 0;padding:0;border:0;min-width:0}
  .field label,legend{display:block;padding:0 0 2px;font-weight:600}
  .field p,fieldset p{margin:0 0 4px}
  .field input,textarea{width:100%;min-height:48px;padding:10px 12px;border:1px solid #7b8494;border-radius:12px;background:#fff;color:inherit;font:inherit}
  .field [aria-invalid]{border:2px solid #b3121d}
  .choices{display:flex;flex-wrap:wrap;margin:0 -4px}
  .choice{display:flex;align-items:center;flex:1 1 8.5em;margin:4px;min-height:48px;padding:8px 10px;border:1px solid #7b8494;border-radius:12px}
  .wide .choice{flex-basis:100%}
  .choice input{flex:none;width:20px;height:20px;margin:0;margin-inline-end:8px;accent-color:#14181f}
  .choice .muted{display:block}
  button,.button{display:block;width:100%;min-height:48px;margin:12px 0;padding:11px 16px;border:1px solid transparent;border-radius:12px;background:#14181f;color:#fff;font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
  button:active,.button:active{opacity:.8}
  .plain{border-color:#7b8494;background:none;color:inherit}
  .urgent{background:#b3121d}
  @media (prefers-color-scheme:dark){
    body,.field input,textarea{background:#0f1217;color:#f2f4f8}
    footer,details,.rows li{border-color:#2b323e}
    :focus-visible{outline-color:#8ab6ff}
    .muted,dt{color:#aab3c2}
    .card,.notice{background:#1b2029}
    .warning{background:#382b0b}
    .danger{background:#3d1519}
    .success{background:#12301c}
    .error{color:#ff9aa0}
    .field [aria-invalid]{border-color:#ff9aa0}
    .choice input{accent-color:#f2f4f8}
    button,.button{background:#f2f4f8;color:#14181f}
    .plain{background:none;color:inherit}
    .urgent{background:#cc2430;color:#fff}
  }
</style>`;
