/** The privacy notice, which the app and the public page both show. */
export const PRIVACY_WORDING = {
  privacy: {
    summary: {
      tr: 'Verilerinizi yalnızca kaza tutanağınızı hazırlayıp iletmek, poliçelerinizi göstermek ve hasar sorgularınızı yanıtlamak için işleriz. Reklam ve izleme yoktur; verileriniz satılmaz.',
      en: 'We use your data only to prepare and deliver your accident reports, show your policies and answer your damage queries. There is no advertising or tracking, and nothing is sold.',
    },
    years: { tr: '{{years}} yıl', en: 'for {{years}} years' },
    legalPeriod: { tr: 'yasal süre boyunca', en: 'for the legal period' },
    parts: [
      {
        title: { tr: 'Hangi verileri tutarız', en: 'What we hold' },
        paragraphs: [
          {
            tr: 'e-Devlet’ten adınız ve T.C. kimlik numaranız. Şifrenizi hiçbir zaman görmeyiz. Kimlik numaranız şifreli saklanır; ekranda ve PDF’te maskelenir.',
            en: 'Your name and identity number, from e-Government. We never see your password. The number is stored encrypted, and is masked on screens and in PDFs.',
          },
          {
            tr: 'Tutanağa girdikleriniz: sürücü belgesi, iletişim, araç ve poliçe bilgileri, beyan, tanıklar, kroki, fotoğraf ve video. Eklerseniz sürücü belgesi ve ruhsat fotoğrafları.',
            en: 'What you put in a report: licence, contact, vehicle and policy details, statement, witnesses, sketch, photos and video. Photos of your licence and registration certificate, if you add them.',
          },
          {
            tr: 'Tek telefonda imzalanan tutanakta iki imza ile misafir sürücünün adı ve kimlik ya da pasaport numarası. Bu numara şifreli saklanır ve sigorta şirketine iletilince silinir. Kimlik numarasının yalnızca anahtarlı bir özeti kalır; böylece misafir giriş yaptığında tutanağını bulur.',
            en: 'For a report signed on one phone, both signatures, and the guest’s name and identity or passport number. That number is stored encrypted, and erased once the insurer has it. Only a keyed hash of an identity number stays, so that the guest finds the report if they sign in.',
          },
          {
            tr: 'Giriş yapmadan hazırladığınız tutanak, siz giriş yapana kadar yalnızca telefonunuzda durur.',
            en: 'A report that you make without signing in stays on your phone alone, until you sign in.',
          },
          {
            tr: 'İzin verirseniz kazanın ve çektiğiniz görüntülerin konumu. Konumunuz arka planda izlenmez.',
            en: 'If you allow it, the location of the accident and of the pictures that you take. Your location is never followed in the background.',
          },
          {
            tr: 'Sigorta şirketinden gelen poliçeleriniz ve hasar sorgularınız. Diliniz, bildirim tercihleriniz, telefonunuzun bildirim adresi ve verdiyseniz e-posta adresiniz.',
            en: 'Your policies, from the insurer, and your damage queries. Your language, notification choices, your phone’s notification address, and your e-mail address if you give one.',
          },
        ],
      },
      {
        title: { tr: 'Kimler görür', en: 'Who sees it' },
        paragraphs: [
          {
            tr: 'Diğer sürücü, ortak tutanağınızın tamamını görür; kimlik numaranızı yalnızca maskeli görür. Sürücü belgesi ve ruhsat fotoğraflarını yalnızca sahibi ve sigorta şirketleri görür; bunlar PDF’te yer almaz.',
            en: 'The other driver sees the whole of the report that you share, with your identity number masked. Photos of a licence or certificate are seen only by their owner and the insurers, and are in no PDF.',
          },
          {
            tr: 'Sigorta şirketleri gönderdiğiniz tutanağı ve sorguladığınız plaka veya şasi numarasını alır. Kimlik numaranızın tamamı yalnızca onlara gider. Ruhsatla araç sorgularken araç sahibinin numarası sigorta şirketine bir kez iletilir ve saklanmaz.',
            en: 'The insurers get a report that you submit, and a plate or chassis number that you query. Only they get your full identity number. When you look a vehicle up from its certificate, its owner’s number goes to the insurer once, and is not kept.',
          },
          {
            tr: 'Bildirimler Expo ile Apple veya Google üzerinden geçer; ad, plaka veya sonuç içermez. Telefonunuz, konumu adrese çevirmek için Apple veya Google’ı kullanır. E-postalar, ekindeki PDF ile birlikte e-posta sağlayıcımızdan geçer.',
            en: 'Notifications pass through Expo and Apple or Google, and hold no name, plate or result. Your phone asks Apple or Google to turn a location into an address. E-mail, with its PDF, passes through our mail provider.',
          },
          {
            tr: 'Hata kayıtları Raygun’a gidebilir; sizinle ilgili yalnızca rastgele bir hesap numarası taşır. Bu hizmetler yurt dışında olabilir.',
            en: 'Error reports may go to Raygun, and say nothing of you but a random account number. These services may be abroad.',
          },
        ],
      },
      {
        title: { tr: 'Ne kadar saklarız', en: 'How long we keep it' },
        paragraphs: [
          {
            tr: 'Tutanaklar en çok {{period}} saklanır, sonra silinir. Kaydetmediğiniz sorgular bir gün sonra silinir. Diğer veriler hesabınız durdukça kalır.',
            en: 'Reports are kept {{period}} at most, and then erased. A query that you do not save is erased after a day. The rest stays for as long as your account does.',
          },
          {
            tr: 'Silme talebinde verileriniz o telefondan hemen, sunucudan {{days}} gün sonra silinir. Gönderilmiş veya iki sürücünün imzaladığı tutanaklar saklama süresinin sonuna kadar kalır. Ayrıldığınız bir tutanakta adınız ve plakanız diğer sürücüde kalır.',
            en: 'When you ask for deletion, your data is erased from that phone at once, and from the server after {{days}} days. Reports that were submitted, or signed by both drivers, stay until their period ends. If you have left a report, the other driver keeps your name and plate.',
          },
        ],
      },
      {
        title: { tr: 'Haklarınız', en: 'Your rights' },
        paragraphs: [
          {
            tr: 'Verileriniz, istediğiniz hizmeti sunmak ve tarafların haklarını korumak için gerekli olduğundan işlenir (6698 sayılı KVKK, madde 5).',
            en: 'Your data is processed because that is needed to give the service that you ask for and to protect both drivers’ rights (Law 6698, KVKK, article 5).',
          },
          {
            tr: 'Profil’den verilerinizi dışa aktarabilir veya silinmesini isteyebilirsiniz. Düzeltme, itiraz ve 11. maddedeki diğer haklarınız için destekle iletişime geçin.',
            en: 'In Profile you can export your data or ask for its deletion. For correction, objection and your other rights under article 11, contact support.',
          },
        ],
      },
    ],
  },
};
