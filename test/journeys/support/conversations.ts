export const CONVERSATION_LIST_URL = /\/app\/(conversations)?$/;

export const VISITOR_FIELDS = {
  'First name': 'Elif',
  'Last name': 'Aydın',
  Company: 'Aydın Dental',
  Email: 'elif@aydindental.example',
};

export const VISITOR_VCARD = [
  'BEGIN:VCARD',
  'VERSION:3.0',
  'N:Schäfer;Lukas;;;',
  'FN:Lukas Schäfer',
  'ORG:Zahnwerk Süd GmbH',
  'EMAIL;TYPE=WORK:lukas@zahnwerk.example',
  'END:VCARD',
].join('\r\n');

/** From the conversations list to the second step, with a person typed by hand. */
export async function startConversation(device, personFields = VISITOR_FIELDS) {
  await device.tap('New conversation');
  await device.tap('Type it in');
  await device.fillFields(personFields);
  await device.tap('Save and continue');
}

export async function logConversation(device, personFields = VISITOR_FIELDS, conversationFields = {}) {
  await startConversation(device, personFields);
  await device.fillFields(conversationFields);
  await device.tap('Save');
  await device.getButton('New conversation').waitFor();
}
