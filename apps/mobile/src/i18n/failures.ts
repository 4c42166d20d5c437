import { MAX_VIDEO_SECONDS, MEDIA_LIMITS, MEGABYTE, type Bilingual } from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';

const PHOTOS = MEDIA_LIMITS.photo.count;
const PHOTO_MB = MEDIA_LIMITS.photo.sizeBytes / MEGABYTE;
const VIDEO_MB = MEDIA_LIMITS.video.sizeBytes / MEGABYTE;

export default {
  failure: {
    offline: {
      tr: 'Bağlantı yok. İnternete bağlanınca tekrar deneyin.',
      en: 'No connection. Try again when you are online.',
    },
    invalid_request: {
      tr: 'Bilgilerden biri kabul edilmedi. Yazdıklarınızı kontrol edin.',
      en: 'One of the details was not accepted. Check what you typed.',
    },
    unauthenticated: {
      tr: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
      en: 'Your sign-in has ended. Sign in again.',
    },
    not_allowed: { tr: 'Bu işlemi yapma yetkiniz yok.', en: 'You are not allowed to do this.' },
    not_found: { tr: 'Kayıt bulunamadı.', en: 'This could not be found.' },
    too_large: { tr: 'Gönderilen veri çok büyük.', en: 'This is too large to send.' },
    rate_limited: {
      tr: 'Çok sık denediniz. Biraz bekleyip tekrar deneyin.',
      en: 'That was too many tries. Wait a little and try again.',
    },
    internal: {
      tr: 'Beklenmeyen bir sorun oluştu. Tekrar deneyin.',
      en: 'Something unexpected went wrong. Try again.',
    },
    busy: {
      tr: 'Sunucu şu an yoğun. Birazdan tekrar deneyin.',
      en: 'The server is busy. Try again in a moment.',
    },
    app_outdated: {
      tr: 'Göndermek için uygulamayı güncelleyin. Girdiğiniz bilgiler telefonunuzda duruyor.',
      en: 'Update the app to send. What you entered is kept on your phone.',
    },
    app_bug: {
      tr: 'Uygulamada bir hata oluştu. Girdiğiniz bilgiler telefonunuzda duruyor.',
      en: 'The app ran into a problem. What you entered is kept on your phone.',
    },
    keychain_failed: {
      tr: 'Telefonun güvenli belleği açılamadı.',
      en: 'The phone’s secure storage could not be opened.',
    },
    sign_in_expired: {
      tr: 'Girişin süresi doldu. Yeniden giriş yapın.',
      en: 'The sign-in took too long. Sign in again.',
    },
    sign_in_unavailable: {
      tr: 'Giriş hizmetine ulaşılamadı. Tekrar deneyin.',
      en: 'The sign-in service could not be reached. Try again.',
    },
    insurer_unavailable: {
      tr: 'Sigorta şirketine şu an ulaşılamıyor. Birazdan tekrar deneyin.',
      en: 'The insurer cannot be reached right now. Try again in a moment.',
    },
    signature_invalid: { tr: 'İstek doğrulanamadı.', en: 'The request could not be verified.' },
    time_in_future: {
      tr: 'Kaza zamanı gelecekte olamaz. Tarih ve saati düzeltin.',
      en: 'The accident cannot be in the future. Correct the date and time.',
    },
    report_quota_exceeded: {
      tr: 'Bugün çok fazla tutanak başlattınız. Bu tutanak telefonunuzda duruyor; yarın tekrar deneyin.',
      en: 'You have started too many reports today. This one is kept on your phone; try again tomorrow.',
    },
    join_code_taken: {
      tr: 'Bu kod kullanımda. Tekrar deneyin.',
      en: 'That code is in use. Try again.',
    },
    join_code_invalid: {
      tr: 'Bu davet geçerli değil. Kodu elle yazdıysanız QR kodu okutun. QR kod, diğer telefon çevrimdışıyken de çalışır.',
      en: 'This invitation is not valid, or no longer. If you typed the code, scan the QR code instead: that works even while the other phone is offline.',
    },
    join_attempts_exceeded: {
      tr: 'Çok fazla hatalı kod girildi. QR kodu okutun ya da daha sonra deneyin.',
      en: 'Too many wrong codes. Scan the QR code, or try again later.',
    },
    report_not_arrived: {
      tr: 'Diğer sürücünün telefonu henüz internete bağlanmadı',
      en: 'The other driver’s phone is not online yet',
    },
    own_report: {
      tr: 'Bu sizin tutanağınız. Kodu diğer sürücü kendi telefonuna girmeli.',
      en: 'This is your own report. The other driver enters the code on their phone.',
    },
    report_closed: {
      tr: 'Bu tutanak kapandı; artık değiştirilemez.',
      en: 'This report is closed and can no longer be changed.',
    },
    report_incomplete: {
      tr: 'Tutanakta hâlâ eksikler var.',
      en: 'Something is still missing from the report.',
    },
    stale_revision: {
      tr: 'Tutanak az önce değişti. Yeniden okuyup onaylayın.',
      en: 'The report has just changed. Read it again, then confirm.',
    },
    not_a_draft: {
      tr: 'Bu tutanak artık taslak olmadığı için silinemez; geri çekebilirsiniz.',
      en: 'This report is no longer a draft, so it cannot be deleted. You can withdraw it.',
    },
    report_full: {
      tr: 'Tutanağa başka bir sürücü katılmış. Önce onu çıkarın.',
      en: 'Another driver has joined this report. Remove them first.',
    },
    report_signed: {
      tr: 'Bu, imzalanan tutanağın parçası olduğu için değiştirilemez.',
      en: 'This is part of what was signed, so it cannot be changed.',
    },
    signed_version_mismatch: {
      tr: 'İmzalanan metin doğrulanamadı. Destek hattını arayın.',
      en: 'The signed version could not be verified. Call support.',
    },
    photo_limit: {
      tr: `Bir tutanakta iki sürücü için toplam en çok ${PHOTOS} fotoğraf olabilir.`,
      en: `A report holds at most ${PHOTOS} photos, across both drivers.`,
    },
    video_limit: {
      tr: 'Bir tutanakta yalnızca bir video olabilir.',
      en: 'A report holds only one video.',
    },
    media_too_large: {
      tr: `Dosya çok büyük. Fotoğraf en çok ${PHOTO_MB} MB, video en çok ${VIDEO_MB} MB olabilir.`,
      en: `The file is too large. A photo may be ${PHOTO_MB} MB and a video ${VIDEO_MB} MB.`,
    },
    video_too_long: {
      tr: `Video en çok ${MAX_VIDEO_SECONDS} saniye olabilir.`,
      en: `A video may be at most ${MAX_VIDEO_SECONDS} seconds long.`,
    },
    media_wrong_type: {
      tr: 'Bu dosya desteklenmiyor. Fotoğrafı ya da videoyu uygulamayla çekin.',
      en: 'This file is not a supported photo or video. Take one with the app instead.',
    },
    media_damaged: {
      tr: 'Dosya bozuk veya eksik. Yeniden çekin.',
      en: 'The file is damaged or incomplete. Take it again.',
    },
    media_hash_mismatch: {
      tr: 'Dosya yüklenirken bozuldu. Tekrar deneyin.',
      en: 'The file was damaged on its way. Try again.',
    },
    image_dimensions: {
      tr: 'Fotoğrafın boyutları kabul edilemeyecek kadar büyük.',
      en: 'The photo’s dimensions are too large.',
    },
    upload_url_expired: {
      tr: 'Yüklemenin süresi doldu. Tekrar deneyin.',
      en: 'The upload took too long. Try again.',
    },
    phone_full: {
      tr: 'Telefonunuzda yeterli yer yok. Biraz yer açıp tekrar deneyin.',
      en: 'Your phone is nearly full. Free some space and try again.',
    },
    disk_full: {
      tr: 'Sunucuda şu an yer yok. Bilgileriniz telefonunuzda duruyor ve yeniden denenecek.',
      en: 'The server has no room right now. Your work is kept on your phone, and will be tried again.',
    },
    query_quota_exceeded: {
      tr: 'Günlük sorgu sınırına ulaştınız. Yarın tekrar deneyin.',
      en: 'You have reached today’s limit of queries. Try again tomorrow.',
    },
    email_code_wrong: {
      tr: 'Kod yanlış. E-postadaki altı rakamı kontrol edin.',
      en: 'That code is wrong. Check the six digits in the e-mail.',
    },
    email_code_expired: {
      tr: 'Bu kod artık geçerli değil. Yeni kod isteyin.',
      en: 'That code is no longer valid. Ask for a new one.',
    },
    email_quota_exceeded: {
      tr: 'Çok fazla kod istediniz. Daha sonra tekrar deneyin.',
      en: 'You have asked for too many codes. Try again later.',
    },
    mail_unavailable: {
      tr: 'Şu an e-posta gönderemiyoruz. Sorun adresinizde değil; birazdan tekrar deneyin.',
      en: 'We cannot send e-mail right now. Your address is not at fault: try again shortly.',
    },
    deletion_pending: {
      tr: 'Hesabınız silinmeyi bekliyor.',
      en: 'Your account is waiting to be erased.',
    },
    report_gone: { tr: 'Bu tutanak artık yok.', en: 'This report is no longer there.' },
    lookup_quota_exceeded: {
      tr: 'Bugünkü araç sorgusu hakkınız doldu.',
      en: 'You have used up today’s vehicle look-ups.',
    },
    document_limit: {
      tr: 'Her belgenin bir fotoğrafı eklenebilir.',
      en: 'A report holds one photo of each document.',
    },
    email_refused: {
      tr: 'Bu adres e-posta kabul etmiyor. Adresi kontrol edin.',
      en: 'That address does not take e-mail. Check it.',
    },
    original_accepted: {
      tr: 'Sigorta şirketi ilk tutanağı sonradan kabul etti. Bu düzeltmeyi göndermeniz gerekmiyor.',
      en: 'The insurer has since accepted the first report, so this correction is not needed.',
    },
  } satisfies Record<FailureCode, Bilingual>,
};
