/** Scenarios that change no state. The listeners and resolvers look them up per request. */
export const FLAG_DESCRIPTIONS = {
  'old-api': 'The API is 4.8, below the minimum of 4.21',
  'cors-api': 'The API is below 4.2 and answers only with its CORS message',
  'latest-api':
    'API 4.37 becomes 4.37.19: __type is refused, docker and vms are nullable, no UPS is []',
  'revoked-key': 'The API refuses every key with a 200 and UNAUTHENTICATED',
  'proxy-401': 'A proxy answers 401 to every request that carries a key',
  'proxy-403': 'A proxy answers 403 to every request that carries a key',
  'foreign-device': 'A printer has the address and answers 401 to everything',
  'sign-in-page': 'A proxy redirects every request to its sign-in page',
  'proxy-headers': 'Https redirects to a sign-in page unless both proxy headers are sent',
  'strict-ssl': 'Http redirects to https://localhost; https answers 404 to any other host name',
  unreachable: 'Every listener resets its connections',
  'http-unreachable': 'Only the http listener resets its connections',
  'http-hanging': 'Only the http listener leaves requests unanswered',
  hanging: 'Every listener leaves requests unanswered',
  slow: 'Every API reply takes 3 s longer',
  redirect: 'Http redirects to https',
  'changed-certificate': 'Https drops its connections and presents another certificate',
  'api-off': 'The web server is up and answers "Graphql is offline."',
  'api-starting': 'The array query fails because the state is not loaded yet',
  'bad-gateway': 'The web server answers 502',
  'docker-off': 'The Docker service is off',
  'docker-error': 'Docker is on, but listing containers fails',
  'vms-off': 'The VM service is off',
  'action-failure': 'Every container, VM, array and parity action fails and changes nothing',
  'slow-update': 'A container update gets a 504 and goes on running',
  'agent-off': 'The management agent resets its connections',
  'truncated-reply': 'Every API reply ends in the middle of its JSON',
  'html-reply': 'Every API reply is an HTML page with status 200',
  'wrong-shape': 'Every root field but __type holds a value of the wrong type',
  'endless-reply': 'Every API reply streams without end',
  'unknown-enums':
    'The array, its parity check and the first disk, container and VM have unknown states',
};

export type FlagScenarioName = keyof typeof FLAG_DESCRIPTIONS;
