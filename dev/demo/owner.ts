export const OWNER = {
  network: 'Bizkaia (demo)',
  controller: 'Demo Transport Authority',
  contact: 'privacy@example.org',
  dataCredit:
    'Demo data. The towns are real; lines, stops, streets and times are invented.',
  retentionDays: 180,
  recipients: [
    {
      name: 'Demo Coaches',
      receives: ['feedback', 'email'],
      purpose: {
        es: 'Responder a los mensajes sobre sus autobuses.',
        eu: 'Bere autobusei buruzko mezuei erantzutea.',
        en: 'Answering messages about its buses.',
      },
    },
  ],
};
