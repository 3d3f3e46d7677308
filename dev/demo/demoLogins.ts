export const DEMO_PASSWORD = 'suiteday-demo';

export const DEMO_ADMIN = {
  email: 'admin@harborview.test',
  name: 'Jordan Moore',
  description: 'Admin: Jordan Moore',
};

export const DEMO_LOGINS = [
  DEMO_ADMIN,
  {
    email: 'surgeon@harborview.test',
    name: 'Dr. Chidi Okafor',
    description: 'Surgeon: Dr. Chidi Okafor',
  },
  {
    email: 'new-surgeon@harborview.test',
    name: 'Dr. Nina Patel',
    description: 'Surgeon with no templates: Dr. Nina Patel',
  },
  {
    email: 'nurse@harborview.test',
    name: 'Mei Sato',
    description: 'Nurse in OR 1: Mei Sato',
  },
  {
    email: 'scrub@harborview.test',
    name: 'Raj Desai',
    description: 'Scrub in OR 1: Raj Desai',
  },
];
