import appConfig from '../app/tailwind.config';

export default { ...appConfig, content: [...appConfig.content, `${__dirname}/app/**/*.tsx`] };
