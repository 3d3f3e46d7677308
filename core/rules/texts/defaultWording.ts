import type {Language} from '../../api/schemas/patients';
import type {TextKind} from '../../api/schemas/textKinds';

// Plain apostrophes keep English in the GSM alphabet: one curly quote cuts a segment from 160 characters to 70.
export const DEFAULT_WORDING: Record<TextKind, Record<Language, string>> = {
  checked_in: {
    en: '{facility}: {firstName} checked in at {time}. Reply STOP to opt out.',
    es: '{facility}: {firstName} hizo su registro de llegada ({time}). Responda STOP para no recibir mensajes.',
  },
  in_room: {
    en: '{facility}: {firstName} is in the operating room as of {time}. Reply STOP to opt out.',
    es: '{facility}: {firstName} ha entrado en la sala de operaciones ({time}). Responda STOP para no recibir mensajes.',
  },
  procedure_started: {
    en: "{facility}: {firstName}'s procedure started at {time}. Reply STOP to opt out.",
    es: '{facility}: El procedimiento de {firstName} ha comenzado ({time}). Responda STOP para no recibir mensajes.',
  },
  closing: {
    en: "{facility}: Closing, the last part of {firstName}'s procedure, began at {time}. Reply STOP to opt out.",
    es: '{facility}: Comienza el cierre, la parte final del procedimiento de {firstName} ({time}). Responda STOP para no recibir mensajes.',
  },
  in_recovery: {
    en: '{facility}: {firstName} is in recovery as of {time}. Reply STOP to opt out.',
    es: '{facility}: {firstName} ha pasado a recuperación ({time}). Responda STOP para no recibir mensajes.',
  },
  general_update: {
    en: '{facility}: {firstName} is still in the operating room at {time}. We will text you at the next step. Reply STOP to opt out.',
    es: '{facility}: {firstName} sigue en la sala de operaciones ({time}). Le avisaremos. Responda STOP para no recibir mensajes.',
  },
  come_to_desk: {
    en: '{facility}: We are ready for {firstName}, please come to the desk. Reply STOP to opt out.',
    es: '{facility}: Es el turno de {firstName}, por favor venga al mostrador. Responda STOP para no recibir mensajes.',
  },
  correction: {
    en: '{facility}: Correction: our last update about {firstName} was sent by mistake. We are sorry. Reply STOP to opt out.',
    es: '{facility}: El mensaje anterior sobre {firstName} fue enviado por error. Disculpe. Responda STOP para no recibir mensajes.',
  },
  reminder: {
    en: '{facility}: Reminder: {firstName} should arrive on {arrivalDate} at {arrivalTime}. Reply STOP to opt out.',
    es: '{facility}: Recordatorio: {firstName} debe llegar el {arrivalDate}, {arrivalTime}. Responda STOP para no recibir mensajes.',
  },
  time_changed: {
    en: '{facility}: Time changed: {firstName} should now arrive on {arrivalDate} at {arrivalTime}. Reply STOP to opt out.',
    es: '{facility}: Nueva hora: {firstName} debe llegar el {arrivalDate}, {arrivalTime}. Responda STOP para no recibir mensajes.',
  },
  running_late: {
    en: "{facility}: We are running late, so {firstName}'s procedure will start later than planned. Reply STOP to opt out.",
    es: '{facility}: Llevamos retraso con el procedimiento de {firstName}. Disculpe la espera. Responda STOP para no recibir mensajes.',
  },
  welcome: {
    en: '{facility}: You agreed to visit updates by text. Frequency varies. Msg & data rates may apply. Reply HELP for help, STOP to opt out.',
    es: '{facility}: Ha aceptado recibir avisos de la visita. Frecuencia variable. Pueden aplicarse tarifas de mensajes y datos. Responda AYUDA para obtener ayuda o STOP para no recibir mensajes.',
  },
  stop_answer: {
    en: '{facility}: You have opted out and will get no more texts. Reply START to get them again.',
    es: '{facility}: Se ha dado de baja y no le enviaremos otros mensajes. Responda START para volver a recibirlos.',
  },
  start_answer: {
    en: '{facility}: You will get visit updates again. Reply HELP for help, STOP to opt out.',
    es: '{facility}: Volveremos a enviarle avisos de la visita. Responda AYUDA para obtener ayuda o STOP para no recibir mensajes.',
  },
  help_answer: {
    en: '{facility}: These are automatic visit updates. For help, phone the care team. Msg & data rates may apply. Reply STOP to opt out.',
    es: '{facility}: Estos son avisos de la visita. Si necesita ayuda, llame al equipo médico. Pueden aplicarse tarifas. Responda STOP para no recibir mensajes.',
  },
  unmonitored_answer: {
    en: 'We cannot pass on replies to this number. Please phone the care team. Reply STOP to opt out.',
    es: 'No podemos atender respuestas por mensaje. Por favor llame al equipo médico. Responda STOP para no recibir mensajes.',
  },
};
