import {drawSheet} from './drawSheet';
import {renderPhoto} from './renderPhoto';

const tools = {drawSheet, renderPhoto};

declare global {
  var renderTools: typeof tools;
}

globalThis.renderTools = tools;
