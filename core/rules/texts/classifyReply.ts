import {normalizeText} from '../searchText';

type ReplyKind =
  'stop' | 'wrong_number' | 'start' | 'help' | 'reaction' | 'other';

/** A phone sends a reaction as a few words and our whole text in quotes, "Reply STOP" included. */
const REACTION_PATTERN = /^[^"“«]{1,40}["“«].{25,}["”»][\s\u200b]*$/s;
const COURTESY_PATTERN =
  /\b(please|pls|plz|thanks|thank you|thx|por favor|porfa|gracias|merci|svp|sil (vous|te) plait)\b/g;

const KEYWORDS = {
  stop: [
    ...[
      'stop',
      'stopall',
      'stop all',
      'stop it',
      'stop now',
      'unsubscribe',
      'cancel',
      'end',
      'quit',
      'revoke',
      'opt out',
      'optout',
    ],
    ...[
      'alto',
      'baja',
      'basta',
      'cancelar',
      'desuscribir',
      'desuscribirme',
      'detener',
      'fin',
      'finalizar',
      'para',
      'parar',
      'pare',
      'paren',
      'revocar',
      'salir',
      'terminar',
    ],
    ...[
      'annuler',
      'arret',
      'arrete',
      'arreter',
      'arretez',
      'desabonnement',
      'desabonner',
      'desinscrire',
      'quitter',
      'revoquer',
    ],
  ],
  start: ['start', 'unstop'],
  help: ['help', 'info', 'ayuda', 'aide'],
};

const WRONG_NUMBER_PATTERN =
  /\b(wrong (phone )?(number|person|phone)|number is wrong|numero (equivocado|incorrecto)|(equivoc|tromp)\w+ de numero|mauvais numero)\b/;

const STOP_REQUEST_PATTERNS = [
  /\b(stop|quit|end|cancel) ((sending|me|us|all|the|these|those|your) )*(texts?|texting|messages?|messaging|updates|sms|contacting)\b/,
  /\b(dont|do not|never) (text|message|contact)\b/,
  /\b(dont|do not|no longer) (send|want|wish)( \w+){0,4} (texts|messages|updates)\b/,
  /^no more (texts|messages|updates)\b/,
  /\b(unsubscribe|opt (me |us )?out|(remove|take) (me|us|my number|this number)( (off|from)\b|$)|leave me alone)/,
  /\b(no (me |nos )?(envie|mande|escriba)|no (quiero (recibir )?(mas )?|mas )mensajes|dej\w+ de (enviar|mandar|escribir)|(dar|den|dame)\w* de baja)/,
  /\b(ne (menvoyez|mecrivez|me contactez) plus|^plus de (messages|sms|textos)|arretez (de m|(les|ces) (messages|sms|textos))|desabonne)/,
];

/** "Don't stop texting" and "Why did you stop texting?" ask for the opposite. */
const NEGATED_STOP_PATTERN =
  /\b(dont|not|never|did you|do you|didnt) (want (you )?to |mean to )?(stop|quit|end|cancel|unsubscribe|opt)\b/;

export function classifyReply(body: string): ReplyKind {
  if (REACTION_PATTERN.test(body)) {
    return 'reaction';
  }
  const words =
    normalizeText(body)
      .replace(COURTESY_PATTERN, ' ')
      .match(/[a-z0-9]+/g) ?? [];
  const text = words.join(' ');
  const keyword = [...new Set(words)].join(' ');
  for (const kind of ['stop', 'start', 'help'] as const) {
    if (KEYWORDS[kind].includes(keyword)) {
      return kind;
    }
  }
  if (WRONG_NUMBER_PATTERN.test(text)) {
    return 'wrong_number';
  }
  return STOP_REQUEST_PATTERNS.some(pattern => pattern.test(text)) &&
    !NEGATED_STOP_PATTERN.test(text)
    ? 'stop'
    : 'other';
}
