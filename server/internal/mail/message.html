<!doctype html>
<html>
<body style="margin:0;padding:32px 20px;background:#F5F2EC;color:#11161B;font:15px/22px 'DM Sans',Helvetica,Arial,sans-serif">
  <div style="max-width:440px;margin:0 auto">
    <p style="margin:0 0 32px;font:21px/28px Fraunces,Georgia,serif">
      <span style="display:inline-block;vertical-align:bottom;padding:7px 5px 0;margin-right:8px;border:2px solid #B4432A;border-radius:14px 14px 0 0"><span style="display:block;width:8px;height:15px;border:2px solid #B4432A;border-bottom:0;border-radius:6px 6px 0 0"></span></span>Selasar
    </p>
    <h1 style="margin:0 0 16px;font:400 30px/36px Fraunces,Georgia,serif">{{.Heading}}</h1>
    {{with .Highlight}}<p style="margin:0 0 20px;padding:20px;text-align:center;background:#FCFAF5;border:1px solid #DDD6C6;border-radius:14px;font:32px/40px Fraunces,Georgia,serif;letter-spacing:1px">{{.}}</p>{{end}}
    {{range .Paragraphs}}<p style="margin:0 0 12px;color:#55555E">{{.}}</p>{{end}}
  </div>
</body>
</html>
