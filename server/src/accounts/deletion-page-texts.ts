const ru = {
  title: 'Удаление аккаунта',
  consequence:
    'Мы навсегда удалим ваш аккаунт с аптечкой, расписаниями, историей приёмов, рецептами и фотографиями и отменим незавершённые брони. Телефоны очистятся, когда выйдут в сеть, и напоминания прекратятся.',
  address: 'Почта или телефон, с которыми вы входите',
  getCode: 'Получить код',
  codeSent: (address: string) => `Мы отправили код для входа на ${address}. Он действует 10 минут.`,
  code: 'Код из сообщения',
  confirm: 'Удалить аккаунт навсегда',
  startAgain: 'Начать заново',
  deleted: (address: string) => `Аккаунт ${address} и его данные удалены.`,
  noAccount: (address: string) => `Аккаунта ${address} нет. Если вы входили с другой почтой или номером, укажите их.`,
  problems: {
    invalid_address: 'Введите адрес почты или номер мобильного телефона.',
    channel_unavailable: 'Этот способ сейчас недоступен.',
    country_not_served: 'На номера этой страны мы не отправляем SMS.',
    too_many_requests: 'Слишком много попыток. Попробуйте позже.',
    wrong_code: 'Код неверный, устарел или уже использован.',
  },
  ourFault: 'У нас сбой, и ничего не удалено. Попробуйте позже.',
}

const en: typeof ru = {
  title: 'Delete your account',
  consequence:
    'We will delete your account for good, with its cabinet, schedules, history, prescriptions and photos, and cancel its open reservations. Your phones are cleared when they next go online, and their reminders stop.',
  address: 'The e-mail address or phone number you sign in with',
  getCode: 'Get a code',
  codeSent: address => `We sent a sign-in code to ${address}. It is good for 10 minutes.`,
  code: 'Code from the message',
  confirm: 'Delete the account for good',
  startAgain: 'Start again',
  deleted: address => `The account ${address} and its data are deleted.`,
  noAccount: address => `There is no account ${address}. If you signed in with another address or number, enter that.`,
  problems: {
    invalid_address: 'Enter an e-mail address or a mobile number.',
    channel_unavailable: 'This way is not available now.',
    country_not_served: 'We do not send SMS to numbers of this country.',
    too_many_requests: 'Too many tries. Try again later.',
    wrong_code: 'The code is wrong, expired or used already.',
  },
  ourFault: 'Something failed on our side, and nothing was deleted. Try again later.',
}

export const deletionPageTexts = { ru, en }
