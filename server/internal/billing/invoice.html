<!doctype html>
<html lang="{{.Translate "id" "en"}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<title>{{.Translate "Tagihan" "Invoice"}} {{.Number}}</title>
<style>
  :root { color-scheme: light dark; --background: #F5F2EC; --surface: #FCFAF5; --border: #DDD6C6; --text: #11161B; --secondary: #55555E; --accent: #B4432A; --caution: #835B10; --caution-background: #F6E7C3; --success: #37684E; --success-background: #DFEADF; }
  @media (prefers-color-scheme: dark) { :root { --background: #0F1419; --surface: #181E25; --border: #2B333D; --text: #EDE7D9; --secondary: #B3AE9F; --accent: #E5795F; --caution: #DDB05E; --caution-background: #33301A; --success: #86B596; --success-background: #1B2B24; } }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 460px; margin: 0 auto; padding: 28px 20px; background: var(--background); color: var(--text); font: 15px/22px 'DM Sans', system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12px; padding-bottom: 20px; margin-bottom: 24px; border-bottom: 1px solid var(--border); font: 21px/27px Fraunces, Georgia, serif; }
  header svg { flex: none; }
  h1 { margin: 4px 0 12px; font: 400 40px/46px Fraunces, Georgia, serif; font-variant-numeric: lining-nums; }
  h2 { font-size: 12px; line-height: 16px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; color: var(--secondary); }
  p, dt { color: var(--secondary); }
  section { margin: 16px 0; padding: 16px; background: var(--surface); border: 1px solid var(--border); border-radius: 14px; }
  img { display: block; width: 100%; max-width: 280px; margin: 12px auto; border-radius: 8px; background: #fff; }
  dl div { display: flex; justify-content: space-between; gap: 16px; padding-top: 12px; }
  dt { flex: none; }
  dd { font-weight: 600; text-align: right; user-select: all; -webkit-user-select: all; }
  .chip { display: inline-block; margin-bottom: 8px; padding: 3px 10px; border-radius: 12px; font-size: 13px; font-weight: 600; color: var(--caution); background: var(--caution-background); }
  .chip.paid { color: var(--success); background: var(--success-background); }
  footer { margin-top: 20px; font-size: 13px; color: var(--secondary); }
</style>
</head>
<body>
<header>
  <svg width="26" height="30" viewBox="0 0 26 30" fill="none" stroke="var(--accent)" stroke-width="2" aria-hidden="true"><path d="M1 29V13a12 12 0 0 1 24 0v16zM8 29V15a5 5 0 0 1 10 0v14"/></svg>
  {{or .FacilityName "Selasar"}}
</header>
<main>
{{if eq .Status "pending"}}
  <h2>{{.Translate "Tagihan" "Invoice"}} {{.Number}}</h2>
  <h1>{{.Total}}</h1>
  <span class="chip">{{.Translate "Menunggu pembayaran" "Waiting for payment"}}</span>
  {{with .QrisImage}}
  <section>
    <h2>{{$.Translate "Bayar dengan QRIS" "Pay by QRIS"}}</h2>
    <img src="{{.}}" alt="{{$.Translate "Kode QRIS" "QRIS code"}}">
    <p>{{$.Translate "Pindai atau simpan gambar ini, lalu masukkan jumlah di atas." "Scan or save this image, then enter the amount above."}}</p>
  </section>
  {{end}}
  {{if .BankAccount.AccountNo}}
  <section>
    <h2>{{.Translate "Transfer bank" "Bank transfer"}}</h2>
    <dl>
      <div><dt>Bank</dt><dd>{{.BankAccount.BankName}}</dd></div>
      <div><dt>{{.Translate "Nomor rekening" "Account number"}}</dt><dd>{{.BankAccount.AccountNo}}</dd></div>
      <div><dt>{{.Translate "Atas nama" "Account holder"}}</dt><dd>{{.BankAccount.AccountHolder}}</dd></div>
      <div><dt>{{.Translate "Berita transfer" "Transfer note"}}</dt><dd>{{.Number}}</dd></div>
    </dl>
  </section>
  {{end}}
  <p>{{.Translate "Setelah membayar, tunjukkan nomor referensinya kepada kasir." "After paying, give the payment's reference number to the cashier."}}</p>
  <footer>{{.Translate "Tautan berlaku sampai" "This link is valid until"}} {{.ExpiresAt}}</footer>
{{else if eq .Status "paid"}}
  <h2>{{.Translate "Tagihan" "Invoice"}} {{.Number}}</h2>
  <h1>{{.Total}}</h1>
  <span class="chip paid">{{.Translate "Lunas" "Paid"}}</span>
  <p>{{.Translate "Terima kasih. Tidak ada lagi yang perlu dibayar untuk tagihan ini." "Thank you. There is nothing more to pay on this invoice."}}</p>
{{else}}
  <h1>{{.Translate "Tautan ini tidak berlaku lagi" "This link is no longer valid"}}</h1>
  <p>{{.Translate "Jangan lakukan pembayaran. Hubungi kasir bila Anda memerlukan tautan baru." "Do not pay. Ask the cashier if you need a new link."}}</p>
{{end}}
</main>
</body>
</html>
