export const privacyPolicy = {
  title: 'Privacy policy',
  shortTitle: 'Privacy policy',
  sections: {
    summary: {
      title: 'In short',
      body: 'Saylight works entirely on this phone. It has no account, server, advertising or tracking. The developer collects no data, and shares none with anyone.',
    },
    microphone: {
      title: 'The microphone',
      body: 'Saylight listens only while you use captions, Boost or sound alerts, or record your voice or a sound. While one of them is on, it also listens in the background, and your phone shows that the microphone is in use.\nSound is kept in memory for about a minute. It is never saved or sent. Speech is turned into text by your phone’s offline recognizer, and replies are spoken by an offline voice.',
    },
    storage: {
      title: 'What is saved',
      body: 'Your conversations, with their names, bookmarks and notes. The last 200 detected sounds. Your settings, words and phrases, and the names of your headphones.\nFor each of your own sounds, a pattern of its pitches, which is not a recording.\nA log of error codes, counts and times, which shows when the app listened and alerted. It holds no caption, name or sound.\nAll of it stays in Saylight’s private storage on this phone, and is left out of backups.',
    },
    voices: {
      title: 'Voices',
      body: 'To tell speakers apart, Saylight describes each voice as a list of numbers. These stay in memory until the next conversation starts or the app is closed.\nYour own voice is saved if you set it up, and another person’s only if you choose “Remember this voice”. Please ask them first. Saved voices are encrypted with a key that never leaves this phone.',
    },
    others: {
      title: 'What others can see',
      body: 'Text leaves Saylight only when you share or copy it. The app that receives it has its own privacy policy.\nAn alert names the sound, also on the lock screen. Your phone’s list of open apps can show the last screen.\nYour phone downloads languages and voices itself, under its maker’s terms.',
    },
    deletion: {
      title: 'Deleting',
      body: 'Data stays until you delete it. You can delete each conversation, sound and voice, or everything with “Delete all data” in Settings.\nAn iPhone can keep saved voices after the app is removed, so use “Delete all data” first. You can withdraw any permission in your phone’s settings.',
    },
    contact: {
      title: 'Questions',
      body: 'The developer’s name and contact address are on Saylight’s page in the store where you got it. This policy applies to users of any age, and changes only with an update of the app.',
    },
  },
} as const;
