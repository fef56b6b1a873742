export const account = {
  email: 'Email',
  password: 'Password',
  login: { tagline: 'Schedules, results and stats for amateur ice hockey.', submit: 'Log in' },
};
