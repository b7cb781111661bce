package app.holdfast.widgets;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;

import com.reactnativeandroidwidget.RNWidgetImageProvider;

import java.io.FileNotFoundException;

/** Serves the widget bitmaps only to the user's launcher and to system widget hosts. */
public class LauncherImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
      throw new FileNotFoundException("calling package is not a widget host");
    }
    return super.openFile(uri, mode);
  }

  private boolean isCallerSystemWidgetHost() {
    int result = getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET);
    return result == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isCallerDefaultLauncher() {
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher =
        getContext().getPackageManager().resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
