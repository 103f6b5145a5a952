import { lightTheme } from '../../../src/constants/theme';
import { STAND_IN_MODES, type StandIn } from '../stand-in';

const { background, surface, text, textMuted, border, primary, onPrimary } = lightTheme.colors;

const STYLES = `
  body { max-width: 860px; margin: 0 auto; padding: 24px 16px; font: 15px/1.5 system-ui, sans-serif;
    background: ${background}; color: ${text} }
  section { margin: 16px 0; padding: 16px 20px; border-radius: 20px; background: ${surface} }
  header { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; justify-content: space-between }
  h2 { margin: 0; font-size: 18px }
  a { color: ${primary} }
  p { color: ${textMuted} }
  button { padding: 8px 16px; border: 1px solid ${border}; border-radius: 99px; background: none;
    color: ${primary}; font: inherit; font-weight: 600; cursor: pointer }
  button[aria-pressed=true] { background: ${primary}; color: ${onPrimary} }
  table { width: 100%; margin-top: 12px; border-collapse: collapse }
  td, th { padding: 6px 8px 6px 0; border-top: 1px solid ${border}; text-align: left }`;

function renderSection([name, standIn]: [string, StandIn]): string {
  const modeButtons = STAND_IN_MODES.map(
    (mode) =>
      `<button formaction="/api/modes/${name}/${mode}" aria-pressed="${mode === standIn.mode}">${mode}</button>`,
  );
  return `<section>
    <header><h2>${standIn.title}</h2><form method="post">${modeButtons.join(' ')}</form></header>
    ${standIn.renderPanel?.() ?? ''}
  </section>`;
}

export function renderConsolePage(standIns: Map<string, StandIn>): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>Parvis stand-ins</title>
    <style>${STYLES}</style><h1>Parvis stand-ins</h1>${[...standIns].map(renderSection).join('')}`;
}
